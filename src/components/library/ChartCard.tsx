import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatCount } from '@/src/chart/text';
import { AppText } from '@/src/components/controls';
import { formatRelativeTime } from '@/src/components/relative-time';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';
import { useSync } from '@/src/context/sync-context';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { getSyncBadge, type ChartSummary } from '@/src/storage/chart-summary';
import { colors, radii, spacing } from '@/src/theme';

import { SYNC_ERROR_MESSAGES } from './messages';
import { SYNC_BADGES, SyncBadge } from './SyncBadge';

const TABLET_THUMBNAIL_HEIGHT = 84;
const ACCESSIBILITY_ACTIONS = [{ name: 'showActions', label: 'Duplicate, rename or delete' }];

interface ChartCardProps {
  summary: ChartSummary;
  onOpen: (summary: ChartSummary) => void;
  onShowActions: (summary: ChartSummary) => void;
}

export function ChartCard({ summary, onOpen, onShowActions }: ChartCardProps): ReactElement {
  const syncState = useSync((state) => getSyncBadge(summary, state.account?.userId));
  const { isTablet } = useScreenLayout();
  const editedAt = formatRelativeTime(summary.updatedAt, useCurrentTime());
  const facts = [
    summary.timeSig,
    `${summary.bpm} BPM`,
    formatCount(summary.measureCount, 'measure'),
  ];
  const syncErrorMessage =
    summary.syncError && syncState !== 'local' ? SYNC_ERROR_MESSAGES[summary.syncError] : undefined;

  return (
    <Pressable
      role="button"
      aria-label={[
        summary.title,
        ...facts,
        `edited ${editedAt}`,
        SYNC_BADGES[syncState].label,
      ].join(', ')}
      accessibilityHint={syncErrorMessage}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onShowActions(summary)}
      onPress={() => onOpen(summary)}
      onLongPress={() => onShowActions(summary)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {summary.title}
        </AppText>
        <SyncBadge syncState={syncState} />
      </View>
      <NotationThumbnail
        content={summary.preview}
        height={isTablet ? TABLET_THUMBNAIL_HEIGHT : undefined}
      />
      <View style={styles.factRow}>
        <AppText variant="metadata" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {editedAt}
        </AppText>
      </View>
      {syncErrorMessage && (
        <AppText variant="description" color="warning">
          {syncErrorMessage}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.cardRaised },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
  factRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
