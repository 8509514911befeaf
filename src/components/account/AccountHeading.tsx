import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { colors, maxFontScales, spacing } from '@/src/theme';

interface AccountHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function AccountHeading({ icon: Icon, title, message }: AccountHeadingProps): ReactElement {
  const { isTablet } = useScreenLayout();
  const textStyle = isTablet && styles.centeredText;
  return (
    <View style={[styles.heading, !isTablet && styles.row]}>
      <View style={[styles.iconCircle, isTablet && styles.largeIconCircle]}>
        <Icon size={isTablet ? 48 : 28} color={colors.accent} strokeWidth={1.5} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isTablet ? 'largeTitle' : 'title'}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={textStyle}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" style={textStyle}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row' },
  iconCircle: { padding: 14, borderRadius: '50%', backgroundColor: colors.accentTint },
  largeIconCircle: { padding: spacing.xl },
  text: { flexShrink: 1, gap: 2 },
  centeredText: { textAlign: 'center' },
});
