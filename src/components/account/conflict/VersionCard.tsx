import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/src/components/controls';
import { formatRelativeTime } from '@/src/components/relative-time';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { colors, radii, spacing } from '@/src/theme';

import type { Side } from './chart-diff';

const TITLES: Record<Side, string> = { mine: 'This device', theirs: 'Other device' };

interface VersionCardProps extends PropsWithChildren {
  side: Side;
  updatedAt: string;
  style?: StyleProp<ViewStyle>;
}

export function VersionCard({ side, updatedAt, style, children }: VersionCardProps): ReactElement {
  const nowMs = useCurrentTime();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {TITLES[side]}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {formatRelativeTime(updatedAt, nowMs)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
