import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

const TONES = {
  info: {
    Icon: Info,
    foreground: 'textBody',
    backgroundColor: colors.card,
    borderColor: colors.track,
  },
  warning: {
    Icon: TriangleAlert,
    foreground: 'warning',
    backgroundColor: colors.warningSurface,
    borderColor: colors.warningBorder,
  },
  error: {
    Icon: CircleAlert,
    foreground: 'error',
    backgroundColor: colors.errorSurface,
    borderColor: colors.errorBorder,
  },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'warning', action, style }: BannerProps): ReactElement {
  const { Icon, foreground, backgroundColor, borderColor } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor, borderColor }, style]}
    >
      <Icon size={sizes.smallIcon} color={colors[foreground]} />
      <AppText variant="description" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="chip">{action.label}</AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
