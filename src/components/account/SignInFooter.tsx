import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';

import { Banner, Button, Footer } from '@/src/components/controls';
import { useSyncService } from '@/src/context/sync-context';
import type { GoogleSignIn } from '@/src/services/google-sign-in';

import { describeSignInFailure } from './messages';
import { useAsyncAction } from './useAsyncAction';

interface SignInFooterProps {
  googleSignIn: GoogleSignIn;
}

export function SignInFooter({ googleSignIn }: SignInFooterProps): ReactElement {
  const syncService = useSyncService();
  const signIn = useAsyncAction(async () => {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken !== null) await syncService.signIn(idToken);
  }, describeSignInFailure);

  return (
    <Footer>
      {signIn.errorMessage !== null && <Banner tone="error" message={signIn.errorMessage} />}
      <Button
        icon={LogIn}
        label={signIn.isRunning ? 'Signing in…' : 'Sign in with Google'}
        isBusy={signIn.isRunning}
        onPress={signIn.run}
      />
    </Footer>
  );
}
