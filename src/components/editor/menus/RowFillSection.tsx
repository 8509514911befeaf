import type { ReactElement } from 'react';

import { fillRow, type RowFill } from '@/src/chart/edits/row-fills';
import type { Piece } from '@/src/chart/model';
import { Section } from '@/src/components/controls';

import { MenuTiles } from './MenuTiles';
import { SlotsPreview } from './SlotsPreview';
import { useMenuEdit } from './useMenuEdit';

const ROW_FILLS: readonly { fill: RowFill; label: string; slots: string }[] = [
  { fill: 'quarters', label: 'Quarters', slots: 'x---' },
  { fill: 'eighths', label: 'Eighths', slots: 'x-x-' },
  { fill: 'sixteenths', label: 'Sixteenths', slots: 'xxxx' },
  { fill: 'offBeats', label: 'Off-beats', slots: '--x-' },
];

interface RowFillSectionProps {
  piece: Piece;
}

export function RowFillSection({ piece }: RowFillSectionProps): ReactElement {
  const applyMenuEdit = useMenuEdit();
  const tiles = ROW_FILLS.map(({ fill, label, slots }) => ({
    label,
    preview: <SlotsPreview slots={slots} />,
    onPress: () =>
      applyMenuEdit('Fill row', (content, index) => fillRow(content, index, piece, fill)),
  }));

  return (
    <Section label="Fill the row">
      <MenuTiles tiles={tiles} />
    </Section>
  );
}
