import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';

import { setBeatGrid } from '@/src/chart/edits/grid';
import { Section } from '@/src/components/controls';
import { useConfirmedEdit } from '@/src/hooks/useConfirmedEdit';

import { BEAT_GRIDS, findBeatGrid, type BeatGrid } from '../state/beat-grids';
import {
  useGrid,
  useShownMeasure,
  useShownMeasureIndex,
  useShownSlotGrid,
} from '../state/grid-context';
import { MenuTiles, type MenuTile } from './MenuTiles';
import { SlotsPreview } from './SlotsPreview';

interface BeatGridSectionProps {
  beat: number | 'all';
}

export function BeatGridSection({ beat }: BeatGridSectionProps): ReactElement {
  const measureIndex = useShownMeasureIndex();
  const straightSlotCount = useShownMeasure((measure) => measure.subdivision / 4);
  const currentGrid = findBeatGrid(useShownSlotGrid(), beat);
  const closeMenu = useGrid((state) => state.closeMenu);
  const applyConfirmedEdit = useConfirmedEdit();
  const scope = beat === 'all' ? 'all beats' : 'this beat';

  async function changeGrid({ name, slotCount }: BeatGrid): Promise<void> {
    const isApplied = await applyConfirmedEdit(`Change ${scope} to ${name}`, (content) =>
      setBeatGrid(content, measureIndex, beat, slotCount),
    );
    if (isApplied) closeMenu();
  }

  const tiles = BEAT_GRIDS.map((beatGrid): MenuTile => ({
    label: capitalize(beatGrid.name),
    accessibilityLabel: `${capitalize(beatGrid.name)}, ${scope}`,
    preview: <SlotsPreview slots={'x'.repeat(beatGrid.slotCount ?? straightSlotCount)} />,
    isSelected: beatGrid === currentGrid,
    onPress: () => void changeGrid(beatGrid),
  }));

  return (
    <Section label={capitalize(scope)}>
      <MenuTiles tiles={tiles} />
    </Section>
  );
}
