import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { setRangeTimeSig } from '@/src/chart/edits/grid';
import { formatRange } from '@/src/chart/measure-range';
import { listRangeMeasures } from '@/src/chart/measures';
import type { TimeSig } from '@/src/chart/model';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';
import { TimeSigPicker } from '@/src/components/chart-settings/TimeSigPicker';
import { AppText, Section, SheetBody } from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { useConfirmedEdit } from '@/src/hooks/useConfirmedEdit';

import { EditSheetHeader } from './EditSheetHeader';

interface TimeSigPanelProps {
  onClose: () => void;
}

export function TimeSigPanel({ onClose }: TimeSigPanelProps): ReactElement {
  const content = useEditor((state) => state.content);
  const range = useSelectedRange();
  const applyConfirmedEdit = useConfirmedEdit();
  const timeSigs = uniq(
    listRangeMeasures(content, range).map((measure) => getMeasureTimeSig(content, measure)),
  );

  async function changeTimeSig(timeSig: TimeSig): Promise<void> {
    const isApplied = await applyConfirmedEdit(`Change to ${timeSig}`, (chart) =>
      setRangeTimeSig(chart, range, timeSig),
    );
    if (isApplied) onClose();
  }

  return (
    <>
      <EditSheetHeader title={formatRange(range)} onClose={onClose} />
      <SheetBody>
        <Section label="Time signature">
          <TimeSigPicker
            value={timeSigs.length === 1 ? timeSigs[0] : undefined}
            onChange={changeTimeSig}
          />
          <AppText variant="description" color="textSecondary">
            The chart is in {content.timeSig}. Other measures stay as they are.
          </AppText>
        </Section>
      </SheetBody>
    </>
  );
}
