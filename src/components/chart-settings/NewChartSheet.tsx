import type { ReactElement } from 'react';

import { createChartContent, type ChartSettings } from '@/src/chart/create-chart';
import { FormSheet } from '@/src/components/controls';
import { useRepository } from '@/src/context/library-context';
import { useServices } from '@/src/context/services-context';

import { ChartSettingsForm } from './ChartSettingsForm';

const DEFAULT_SETTINGS: ChartSettings = {
  title: '',
  timeSig: '4/4',
  bpm: 100,
  defaultSubdivision: 16,
};

interface NewChartSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreate: (chartId: string) => void;
}

export function NewChartSheet({ isOpen, onClose, onCreate }: NewChartSheetProps): ReactElement {
  const repository = useRepository();
  const { createId } = useServices();

  function createChart(settings: ChartSettings): void {
    onCreate(repository.createChart(createChartContent(settings, createId)));
  }

  return (
    <FormSheet
      title="New chart"
      isOpen={isOpen}
      onClose={onClose}
      renderForm={(onDirtyChange) => (
        <ChartSettingsForm
          initialSettings={DEFAULT_SETTINGS}
          submitLabel="Create chart"
          onSubmit={createChart}
          onDirtyChange={onDirtyChange}
        />
      )}
    />
  );
}
