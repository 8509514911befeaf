import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/src/components/controls';

import type { AsyncAction } from './useAsyncAction';

interface SignInButtonProps {
  /** Owned by the parent, because a rotation moves the button and remounts it. */
  signIn: AsyncAction;
}

export function SignInButton({ signIn }: SignInButtonProps): ReactElement {
  return (
    <>
      {signIn.errorMessage !== null && <Banner tone="error" message={signIn.errorMessage} />}
      <Button
        icon={LogIn}
        label={signIn.isRunning ? 'Signing in…' : 'Sign in with Google'}
        isBusy={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
