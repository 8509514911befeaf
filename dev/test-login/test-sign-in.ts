import { create } from 'zustand';

import type { GoogleSignIn } from '@/src/services/google-sign-in';

interface TestSignInState {
  /** Set while the chooser is open. A null `email` cancels. */
  chooseAccount: ((email: string | null) => void) | null;
}

export const useTestSignIn = create<TestSignInState>(() => ({ chooseAccount: null }));

/** Opens `TestAccountChooser`. Only the development server accepts the token that it returns. */
export const testSignIn: GoogleSignIn = {
  async requestIdToken() {
    const email = await new Promise<string | null>((resolve) => {
      useTestSignIn.setState({ chooseAccount: resolve });
    });
    useTestSignIn.setState({ chooseAccount: null });
    return email === null ? null : `dev:${email}`;
  },
};
