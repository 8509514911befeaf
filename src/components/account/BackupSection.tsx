import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { formatCount } from '@/src/chart/text';
import { AppText, Card, Row, Section } from '@/src/components/controls';
import { SYNC_BADGES } from '@/src/components/library/SyncBadge';
import { formatRelativeTime } from '@/src/components/relative-time';
import { useSync } from '@/src/context/sync-context';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';

import { UploadOfferDialog } from './UploadOfferDialog';
import { useSyncCounts } from './useSyncCounts';

export function BackupSection(): ReactElement {
  const { synced = 0, pending = 0, conflict = 0, failed = 0, local = 0 } = useSyncCounts();
  const lastSyncAt = useSync((state) => state.lastSyncAt);
  const hasUploadOffer = useSync((state) => state.hasUploadOffer);
  const [isOfferRequested, setIsOfferRequested] = useState(false);
  const nowMs = useCurrentTime();

  return (
    <Section label="Backup">
      <Card>
        <Row
          icon={Clock}
          label="Last sync"
          trailing={
            <AppText variant="metadata" color="textSecondary">
              {lastSyncAt ? formatRelativeTime(lastSyncAt, nowMs) : 'Not yet'}
            </AppText>
          }
        />
        {synced > 0 && (
          <Row icon={SYNC_BADGES.synced.Icon} label={`${formatCount(synced, 'chart')} synced`} />
        )}
        {pending > 0 && (
          <Row
            icon={SYNC_BADGES.pending.Icon}
            label={`${formatCount(pending, 'chart')} waiting to sync`}
          />
        )}
        {conflict > 0 && (
          <Row
            icon={SYNC_BADGES.conflict.Icon}
            label={`${formatCount(conflict, 'chart')} with a conflict`}
            description="Tap a marked chart to choose a version."
            hasChevron
            onPress={() => router.dismissTo('/')}
          />
        )}
        {failed > 0 && (
          <Row
            icon={CircleAlert}
            label={`${formatCount(failed, 'chart')} could not sync`}
            description="The reason is shown under the chart."
            hasChevron
            onPress={() => router.dismissTo('/')}
          />
        )}
        {local > 0 && (
          <Row
            icon={SYNC_BADGES.local.Icon}
            label={`${formatCount(local, 'chart')} not backed up`}
            trailing={
              <AppText variant="chip" color="accent">
                Back up
              </AppText>
            }
            onPress={() => setIsOfferRequested(true)}
          />
        )}
      </Card>
      {(hasUploadOffer || isOfferRequested) && local > 0 && (
        <UploadOfferDialog chartCount={local} onClose={() => setIsOfferRequested(false)} />
      )}
    </Section>
  );
}
