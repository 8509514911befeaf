import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { OPENING_SECTION_NAME } from '@/src/chart/edits/sections';
import { formatRange, getRangeLength } from '@/src/chart/measure-range';
import { formatPlayedMeasureCount } from '@/src/chart/repeats';
import type { Section } from '@/src/chart/sections';
import { AppText, IconButton } from '@/src/components/controls';
import { colors, opacities, radii, spacing } from '@/src/theme';

import { MoveButtons } from './MoveButtons';

interface SectionRowProps {
  section: Section;
  playedMeasureCount: number;
  isSelected: boolean;
  index: number;
  sectionCount: number;
  canDuplicate: boolean;
  onJump: () => void;
  onDuplicate: () => void;
  onMove: (toIndex: number) => void;
}

export function SectionRow({
  section: { name = OPENING_SECTION_NAME, range },
  playedMeasureCount,
  isSelected,
  index,
  sectionCount,
  canDuplicate,
  onJump,
  onDuplicate,
  onMove,
}: SectionRowProps): ReactElement {
  const hasRepeats = playedMeasureCount !== getRangeLength(range);
  const summary = hasRepeats
    ? `${formatRange(range)} · plays ${formatPlayedMeasureCount(playedMeasureCount)}`
    : formatRange(range);

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={`Go to ${name}, ${summary.toLowerCase()}`}
        onPress={() => onJump()}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <AppText variant="heading" color={isSelected ? 'accent' : 'text'} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {summary}
        </AppText>
      </Pressable>
      <MoveButtons itemName={name} index={index} itemCount={sectionCount} onMove={onMove} />
      <IconButton
        icon={CopyPlus}
        label={`Duplicate ${name}`}
        isDisabled={!canDuplicate}
        onPress={onDuplicate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accentTint },
  summary: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: 10 },
  pressed: { opacity: opacities.pressed },
});
