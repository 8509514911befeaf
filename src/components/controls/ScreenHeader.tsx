import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

/** A screen that a link opened has no history, so Back leads to the Library. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `children` are the icon buttons at the end of the header. */
export function ScreenHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={onBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  titles: { flex: 1 },
  subtitle: { fontSize: 11 },
});
