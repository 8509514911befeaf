import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/src/components/controls';
import { useSync, useSyncService } from '@/src/context/sync-context';
import { spacing } from '@/src/theme';

import { SaveFailureBanner } from './SaveFailureBanner';

export function LibraryNotices(): ReactElement {
  const syncService = useSyncService();
  const isSessionExpired = useSync((state) => state.isSessionExpired);
  const restoredChart = useSync((state) => state.restoredCharts.at(0));

  return (
    <>
      <SaveFailureBanner style={styles.banner} />
      {isSessionExpired && (
        <Banner
          message="Sign in again to keep backing up your charts."
          action={{ label: 'Sign in', onPress: () => router.navigate('/account') }}
          style={styles.banner}
        />
      )}
      {restoredChart && (
        <Banner
          tone="info"
          message={`“${restoredChart.title}” is back because it was edited on another device.`}
          action={{
            label: 'OK',
            onPress: () => syncService.dismissRestoredChart(restoredChart.id),
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
