import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolbarButton } from '@/src/components/controls';
import { PracticeSheet } from '@/src/components/practice/PracticeSheet';
import { CountInButton, LoopButton, PlayButton } from '@/src/components/transport';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';
import { colors, sizes, spacing } from '@/src/theme';

import { SoundButton } from './SoundButton';

const CELL_COUNT = 5;
const MAX_CELL_SIZE = sizes.maxContentWidth / CELL_COUNT;

interface StageToolbarProps {
  isVertical: boolean;
}

export function StageToolbar({ isVertical }: StageToolbarProps): ReactElement {
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const isPracticeActive = usePracticeLabels().length > 0;

  return (
    <View style={[styles.toolbar, isVertical ? styles.vertical : styles.horizontal]}>
      <View style={styles.cell}>
        <ToolbarButton
          icon={Gauge}
          label="Practice"
          isActive={isPracticeActive}
          onPress={() => setIsPracticeOpen(true)}
        />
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
      <PracticeSheet isOpen={isPracticeOpen} onClose={() => setIsPracticeOpen(false)} />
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
