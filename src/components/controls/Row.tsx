import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, opacities, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

export interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** A value or control at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio' | 'link';
  isChecked?: boolean;
}

export function Row({
  label,
  description,
  icon: Icon,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
  role = 'button',
  isChecked,
}: RowProps): ReactElement {
  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {Icon && (
        <Icon size={20} color={isDestructive ? colors.error : colors.accent} strokeWidth={1.75} />
      )}
      <View style={styles.text}>
        <AppText variant="setting" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="description" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: 2, paddingVertical: 6 },
  pressed: { backgroundColor: colors.cardRaised },
  disabled: { opacity: opacities.disabled },
});
