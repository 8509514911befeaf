import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ChartSettings } from '@/src/chart/create-chart';
import { countRemovedNotes } from '@/src/chart/edits/grid';
import { applyChartSettings } from '@/src/chart/edits/settings';
import { formatCount } from '@/src/chart/text';
import { FormSheet, useConfirm } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';

import { ChartSettingsForm } from './ChartSettingsForm';

interface ChartSettingsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the settings of the open chart, as one undo step. */
export function ChartSettingsSheet({ isOpen, onClose }: ChartSettingsSheetProps): ReactElement {
  return (
    <FormSheet
      title="Chart settings"
      isOpen={isOpen}
      onClose={onClose}
      renderForm={(onDirtyChange) => (
        <OpenChartForm onSave={onClose} onDirtyChange={onDirtyChange} />
      )}
    />
  );
}

interface OpenChartFormProps {
  onSave: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function OpenChartForm({ onSave, onDirtyChange }: OpenChartFormProps): ReactElement {
  const content = useEditor((state) => state.content);
  const applyEdit = useEditor((state) => state.applyEdit);
  const requestConfirmation = useConfirm();

  function confirmTimeSigChange(settings: ChartSettings): Promise<boolean> {
    const removedCount = countRemovedNotes(content, applyChartSettings(content, settings));
    const consequence =
      removedCount === 0
        ? 'No notes will be removed.'
        : `${formatCount(removedCount, 'note')} will not fit and will be removed.`;
    return requestConfirmation({
      title: `Change to ${settings.timeSig}?`,
      message: `${consequence} You can undo this.`,
      confirmLabel: 'Change',
      isDestructive: removedCount > 0,
    });
  }

  async function saveSettings(settings: ChartSettings): Promise<void> {
    if (settings.timeSig !== content.timeSig && !(await confirmTimeSigChange(settings))) return;
    applyEdit('Chart settings', (current) => applyChartSettings(current, settings));
    onSave();
  }

  return (
    <ChartSettingsForm
      initialSettings={pick(content, ['title', 'timeSig', 'bpm', 'defaultSubdivision', 'swing'])}
      submitLabel="Apply"
      onSubmit={saveSettings}
      onDirtyChange={onDirtyChange}
    />
  );
}
