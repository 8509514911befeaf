import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { colors, spacing } from '@/src/theme';

const ICON_CIRCLE_SIZE = 56;

interface AccountHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function AccountHeading({ icon: Icon, title, message }: AccountHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.iconCircle}>
        <Icon size={28} color={colors.accent} strokeWidth={1.5} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ICON_CIRCLE_SIZE / 2,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 2 },
});
