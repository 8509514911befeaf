import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { regridMeasure } from '@/src/chart/edits/grid';
import type { Subdivision } from '@/src/chart/model';
import { NOTE_LENGTH_NAMES, SUBDIVISIONS } from '@/src/chart/subdivisions';
import { SubdivisionPicker } from '@/src/components/chart-settings/SubdivisionPicker';
import { IconButton } from '@/src/components/controls';
import { useConfirmedEdit } from '@/src/hooks/useConfirmedEdit';
import { colors, sizes, spacing } from '@/src/theme';

import { MeasureNavigator } from './MeasureNavigator';
import { findBeatGrid } from './state/beat-grids';
import { useGrid, useShownMeasure, useShownSlotGrid } from './state/grid-context';

interface MeasureBarProps {
  /** The tool strip, on a screen that is wide enough for both. */
  tools?: ReactNode;
}

export function MeasureBar({ tools }: MeasureBarProps): ReactElement {
  const measureSubdivision = useShownMeasure((measure) => measure.subdivision);
  const slotGrid = useShownSlotGrid();
  const beatGrid = findBeatGrid(slotGrid, 'all');
  const isZoomed = useGrid((state) => state.isZoomed);
  const toggleZoom = useGrid((state) => state.toggleZoom);
  const selectShownMeasure = useGrid((state) => state.selectShownMeasure);
  const applyConfirmedEdit = useConfirmedEdit();
  // No beat of such a measure uses its subdivision, so choosing one makes every beat straight.
  const isAllTriplets = beatGrid?.slotCount !== undefined;

  function changeSubdivision(subdivision: Subdivision): void {
    const measureIndex = selectShownMeasure();
    const changes = isAllTriplets ? { subdivision, tuplets: [] } : { subdivision };
    void applyConfirmedEdit(`Change to 1/${subdivision}`, (content) =>
      regridMeasure(content, measureIndex, changes),
    );
  }

  return (
    <View style={styles.bar}>
      <MeasureNavigator
        noteLengthName={isAllTriplets ? beatGrid.name : NOTE_LENGTH_NAMES[measureSubdivision]}
      />
      {tools !== undefined && <View style={styles.tools}>{tools}</View>}
      <SubdivisionPicker
        timeSig={slotGrid.timeSig}
        value={isAllTriplets ? undefined : measureSubdivision}
        onChange={changeSubdivision}
        style={styles.picker}
      />
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        iconSize={20}
        label="Zoom"
        color={isZoomed ? 'accent' : 'textSecondary'}
        isOn={isZoomed}
        onPress={toggleZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  tools: { flex: 1, paddingRight: spacing.md },
  picker: { width: SUBDIVISIONS.length * sizes.touchTarget, marginLeft: 'auto' },
});
