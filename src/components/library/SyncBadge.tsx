import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls';
import type { SyncState } from '@/src/storage/chart-record';
import { colors, radii, spacing } from '@/src/theme';

export const SYNC_BADGES = {
  local: { label: 'Local', Icon: Smartphone, color: 'textSecondary' },
  pending: { label: 'Pending', Icon: CloudUpload, color: 'warning' },
  synced: { label: 'Synced', Icon: CloudCheck, color: 'success' },
  conflict: { label: 'Conflict', Icon: TriangleAlert, color: 'error' },
} as const satisfies Record<SyncState, unknown>;

interface SyncBadgeProps {
  syncState: SyncState;
}

export function SyncBadge({ syncState }: SyncBadgeProps): ReactElement {
  const { label, Icon, color } = SYNC_BADGES[syncState];
  return (
    <View style={[styles.badge, syncState === 'conflict' && styles.conflict]}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 3 },
  conflict: {
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.errorSurface,
  },
});
