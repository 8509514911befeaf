import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { usePlaybackStatus } from '@/src/context/player-context';
import { colors, radii } from '@/src/theme';

import { useShownMeasure } from '../state/grid-context';
import { getRowValues, type GridRow } from '../state/grid-rows';
import type { ColumnLayout } from './grid-layout';
import { Pad } from './Pad';
import { PlayingSlotMarker } from './PlayingSlotMarker';
import { usePadPresses } from './usePadPresses';

interface PadRowProps {
  row: GridRow;
  height: number;
  layout: ColumnLayout;
  playingSlot: DerivedValue<number | null>;
}

export function PadRow({ row, height, layout, playingSlot }: PadRowProps): ReactElement {
  const values = useShownMeasure(useShallow((measure) => getRowValues(measure, row)));
  const isPlaying = usePlaybackStatus() === 'playing';
  const { applyTool, openPadMenu } = usePadPresses();

  return (
    <View style={[styles.row, { height }]}>
      {layout.columns.map((column) => (
        <Pad
          key={column.slot}
          row={row}
          column={column}
          width={layout.padWidth}
          value={values[column.slot]}
          onPress={applyTool}
          onLongPress={openPadMenu}
        />
      ))}
      {isPlaying && (
        <PlayingSlotMarker
          layout={layout}
          playingSlot={playingSlot}
          isShownOnSlot={(slot) => slot in values}
          style={styles.outline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  outline: { borderWidth: 1.5, borderColor: colors.text, borderRadius: radii.badge + 1 },
});
