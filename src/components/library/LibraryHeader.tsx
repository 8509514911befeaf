import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Download from 'lucide-react-native/icons/download';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/src/components/controls';
import { maxFontScales, spacing } from '@/src/theme';

/** `children` fill the space between the title and the icons. */
export function LibraryHeader({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={maxFontScales.bar}>
        Charts
      </AppText>
      <View style={styles.middle}>{children}</View>
      <IconButton
        icon={Download}
        iconSize={24}
        label="Import"
        onPress={() => router.navigate('/import')}
      />
      <IconButton
        icon={CircleUserRound}
        iconSize={26}
        label="Account"
        onPress={() => router.navigate('/account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    marginLeft: spacing.xl,
    marginRight: spacing.sm,
  },
});
