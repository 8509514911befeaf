import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';

import { colors, radii } from '@/src/theme';

import { useGrid } from '../state/grid-context';
import type { ColumnLayout } from './grid-layout';
import { PadRow } from './PadRow';
import { PlayingSlotMarker } from './PlayingSlotMarker';
import { usePaintGesture } from './usePaintGesture';

interface PadMatrixProps {
  layout: ColumnLayout;
  rowHeight: number;
  playingSlot: DerivedValue<number | null>;
}

export function PadMatrix({ layout, rowHeight, playingSlot }: PadMatrixProps): ReactElement {
  const rows = useGrid((state) => state.rows);
  const paintGesture = usePaintGesture(layout, rowHeight);

  return (
    <GestureDetector gesture={paintGesture}>
      <View collapsable={false}>
        {rows.map((row) => (
          <PadRow
            key={row}
            row={row}
            height={rowHeight}
            layout={layout}
            playingSlot={playingSlot}
          />
        ))}
        <PlayingSlotMarker layout={layout} playingSlot={playingSlot} style={styles.playingColumn} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  playingColumn: { borderRadius: radii.badge, backgroundColor: colors.playingColumn },
});
