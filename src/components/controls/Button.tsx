import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { colors, opacities, radii, sizes, spacing, type ColorName } from '@/src/theme';

import { AppText } from './AppText';

const VARIANTS = {
  primary: { background: 'accent', pressedBackground: 'accentPressed', foreground: 'onAccent' },
  secondary: { background: 'control', pressedBackground: 'track', foreground: 'text' },
  destructive: {
    background: 'errorSurface',
    pressedBackground: 'errorBorder',
    foreground: 'error',
  },
  plain: { background: 'transparent', pressedBackground: 'pressedOverlay', foreground: 'accent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
  ref,
}: ButtonProps): ReactElement {
  const { background, pressedBackground, foreground } = VARIANTS[variant];
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[pressed ? pressedBackground : background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && Icon && (
        <Icon size={isCompact ? sizes.smallIcon : 20} color={colors[foreground]} />
      )}
      <AppText variant={isCompact ? 'chip' : 'heading'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
});
