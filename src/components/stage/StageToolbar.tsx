import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountInButton, LoopButton, PlayButton } from '@/src/components/transport';
import { colors, sizes, spacing } from '@/src/theme';

import { SoundButton } from './SoundButton';
import { StagePracticeButton } from './StagePracticeButton';

const CELL_COUNT = 5;
const MAX_CELL_SIZE = sizes.maxContentWidth / CELL_COUNT;

interface StageToolbarProps {
  isVertical: boolean;
  startMeasureIndex: number;
}

export function StageToolbar({ isVertical, startMeasureIndex }: StageToolbarProps): ReactElement {
  return (
    <View style={[styles.toolbar, isVertical ? styles.vertical : styles.horizontal]}>
      <View style={styles.cell}>
        <StagePracticeButton startMeasureIndex={startMeasureIndex} />
      </View>
      <View style={styles.cell}>
        <SoundButton />
      </View>
      <View style={styles.cell}>
        <PlayButton />
      </View>
      <View style={styles.cell}>
        <LoopButton />
      </View>
      <View style={styles.cell}>
        <CountInButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'center', padding: spacing.xs, borderColor: colors.divider },
  horizontal: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  vertical: { width: 80, borderLeftWidth: StyleSheet.hairlineWidth },
  // Equal cells keep Play centred when a label changes.
  cell: {
    flex: 1,
    maxWidth: MAX_CELL_SIZE,
    maxHeight: MAX_CELL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
