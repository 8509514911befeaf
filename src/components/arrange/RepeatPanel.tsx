import type { ReactElement } from 'react';

import { formatRange } from '@/src/chart/measure-range';
import { Section, SheetBody } from '@/src/components/controls';
import { useSelectedRange } from '@/src/context/editor-context';

import { EditSheetHeader } from './EditSheetHeader';
import { RepeatCard } from './RepeatCard';

interface RepeatPanelProps {
  onClose: () => void;
}

export function RepeatPanel({ onClose }: RepeatPanelProps): ReactElement {
  const range = useSelectedRange();
  return (
    <>
      <EditSheetHeader title={formatRange(range)} onClose={onClose} />
      <SheetBody>
        <Section label="Repeat">
          <RepeatCard />
        </Section>
      </SheetBody>
    </>
  );
}
