import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { formatCount } from '@/src/chart/text';
import { Banner, Card, Row, useConfirm } from '@/src/components/controls';
import { useSync, useSyncService } from '@/src/context/sync-context';

import { AccountHeading } from './AccountHeading';
import { AccountLayout } from './AccountLayout';
import { BackupSection } from './BackupSection';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { maskEmail } from './mask-email';
import { SYNC_FAILURE_MESSAGES } from './messages';
import { SignInButton } from './SignInButton';
import { SyncButton } from './SyncButton';
import { useSignIn } from './useSignIn';
import { useSyncCounts } from './useSyncCounts';

interface SignedInViewProps {
  email: string;
}

export function SignedInView({ email }: SignedInViewProps): ReactElement {
  const syncService = useSyncService();
  const isSessionExpired = useSync((state) => state.isSessionExpired);
  const failure = useSync((state) => (isSessionExpired ? 'sessionExpired' : state.syncFailure));
  const signIn = useSignIn();
  const { pending = 0, conflict = 0, failed = 0 } = useSyncCounts();
  const unsyncedCount = pending + conflict + failed;
  const requestConfirmation = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOut(): Promise<void> {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        title: 'Sign out before syncing?',
        message: `Your changes to ${formatCount(unsyncedCount, 'chart')} are not backed up yet. They stay on this device and sync when you sign in again.`,
        confirmLabel: 'Sign out',
      }));
    if (isConfirmed) syncService.signOut();
  }

  return (
    <AccountLayout
      heading={
        <AccountHeading
          icon={UserRound}
          title={maskEmail(email)}
          message={isSessionExpired ? 'Backup is paused' : 'Signed in with Google'}
        />
      }
      notice={failure && <Banner message={SYNC_FAILURE_MESSAGES[failure]} />}
      mainAction={isSessionExpired ? <SignInButton signIn={signIn} /> : <SyncButton />}
    >
      <BackupSection />
      <Card>
        <Row
          icon={LogOut}
          label="Sign out"
          description="Your charts stay on this device."
          onPress={signOut}
        />
        <Row
          icon={Trash}
          label="Delete account"
          description={isSessionExpired ? 'Sign in again first.' : 'Erases your backup for good.'}
          isDestructive
          isDisabled={isSessionExpired}
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </AccountLayout>
  );
}
