import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/controls';
import { useSync, useSyncService } from '@/src/context/sync-context';

export function SyncButton(): ReactElement {
  const syncService = useSyncService();
  const isSyncing = useSync((state) => state.isSyncing);
  return (
    <Button
      icon={RefreshCw}
      label={isSyncing ? 'Syncing…' : 'Sync now'}
      isBusy={isSyncing}
      onPress={syncService.syncNow}
    />
  );
}
