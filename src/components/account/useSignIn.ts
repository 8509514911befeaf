import { useServices } from '@/src/context/services-context';
import { useSyncService } from '@/src/context/sync-context';

import { describeSignInFailure } from './messages';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export function useSignIn(): AsyncAction {
  const { backup } = useServices();
  const syncService = useSyncService();
  return useAsyncAction(async () => {
    const idToken = await backup?.googleSignIn.requestIdToken();
    if (idToken) await syncService.signIn(idToken);
  }, describeSignInFailure);
}
