import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, maxFontScales, opacities, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, leading, trailing }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

interface SheetActionProps {
  label: string;
  onPress: () => void;
  /** Bold, for the action that confirms. */
  isPrimary?: boolean;
}

/** A text button for either side of the header, such as Cancel or Done. */
export function SheetAction({ label, onPress, isPrimary = false }: SheetActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <AppText
        variant={isPrimary ? 'heading' : 'input'}
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xs,
    backgroundColor: colors.card,
  },
  side: { flex: 1, minWidth: 2 * sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  action: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
});
