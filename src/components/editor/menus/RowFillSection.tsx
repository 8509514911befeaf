import type { ReactElement } from 'react';

import { fillRow, type RowFill } from '@/src/chart/edits/row-fills';
import type { Piece } from '@/src/chart/model';
import type { SlotGrid } from '@/src/chart/slot-grid';
import { supportsTuplets } from '@/src/chart/time-signatures';
import { Section } from '@/src/components/controls';

import { findBeatGrid } from '../state/beat-grids';
import { useShownSlotGrid } from '../state/grid-context';
import { MenuTiles } from './MenuTiles';
import { SlotsPreview } from './SlotsPreview';
import { useMenuEdit } from './useMenuEdit';

interface RowFillOption {
  fill: RowFill;
  label: string;
  /** One beat of the fill, for `SlotsPreview`. */
  slots: string;
}

const STRAIGHT_FILLS: readonly RowFillOption[] = [
  { fill: 'quarters', label: 'Quarters', slots: 'x---' },
  { fill: 'eighths', label: 'Eighths', slots: 'x-x-' },
  { fill: 'sixteenths', label: 'Sixteenths', slots: 'xxxx' },
  { fill: 'offBeats', label: 'Off-beats', slots: '--x-' },
];

/** In x/8, `quarters` writes the first eighth of each group, which can last a dotted quarter. */
const EIGHTH_METER_FILLS: readonly RowFillOption[] = [
  { fill: 'quarters', label: 'Beats', slots: 'x---' },
  ...STRAIGHT_FILLS.slice(1),
];

const TRIPLET_FILLS: readonly RowFillOption[] = [
  { fill: 'quarters', label: 'Quarters', slots: 'x--' },
  { fill: 'shuffle', label: 'Shuffle', slots: 'x-x' },
  { fill: 'eighths', label: 'Triplets', slots: 'xxx' },
  { fill: 'offBeats', label: 'Off-beats', slots: '--x' },
];

const SEXTUPLET_FILLS: readonly RowFillOption[] = [
  { fill: 'quarters', label: 'Quarters', slots: 'x-----' },
  { fill: 'shuffle', label: 'Shuffle', slots: 'x---x-' },
  { fill: 'eighths', label: 'Triplets', slots: 'x-x-x-' },
  { fill: 'sixteenths', label: 'Sextuplets', slots: 'xxxxxx' },
];

interface RowFillSectionProps {
  piece: Piece;
}

export function RowFillSection({ piece }: RowFillSectionProps): ReactElement {
  const slotGrid = useShownSlotGrid();
  const applyMenuEdit = useMenuEdit();
  const tiles = listRowFills(slotGrid).map(({ fill, label, slots }) => ({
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

function listRowFills(slotGrid: SlotGrid): readonly RowFillOption[] {
  if (!supportsTuplets(slotGrid.timeSig)) return EIGHTH_METER_FILLS;
  const tupletSlotCount = findBeatGrid(slotGrid, 'all')?.slotCount;
  if (tupletSlotCount === undefined) return STRAIGHT_FILLS;
  return tupletSlotCount === 3 ? TRIPLET_FILLS : SEXTUPLET_FILLS;
}
