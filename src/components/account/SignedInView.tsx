import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { formatCount } from '@/src/chart/text';
import { Banner, Card, Row, useConfirm } from '@/src/components/controls';
import { useSync, useSyncService } from '@/src/context/sync-context';

import { AccountHeading } from './AccountHeading';
import { BackupSection } from './BackupSection';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { maskEmail } from './mask-email';
import { SYNC_FAILURE_MESSAGES } from './messages';
import { useSyncCounts } from './useSyncCounts';

interface SignedInViewProps {
  email: string;
}

export function SignedInView({ email }: SignedInViewProps): ReactElement {
  const syncService = useSyncService();
  const isSessionExpired = useSync((state) => state.isSessionExpired);
  const syncFailure = useSync((state) => state.syncFailure);
  const { pending = 0 } = useSyncCounts();
  const requestConfirmation = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);

  async function signOut(): Promise<void> {
    const isConfirmed =
      pending === 0 ||
      (await requestConfirmation({
        title: 'Sign out before syncing?',
        message: `Your changes to ${formatCount(pending, 'chart')} are not backed up yet. They stay on this device and sync when you sign in again.`,
        confirmLabel: 'Sign out',
      }));
    if (isConfirmed) syncService.signOut();
  }

  return (
    <>
      <AccountHeading
        icon={UserRound}
        title={maskEmail(email)}
        message={isSessionExpired ? 'Backup is paused' : 'Signed in with Google'}
      />
      {isSessionExpired && (
        <Banner message="Sign in again to keep backing up. Your charts are safe on this device." />
      )}
      {!isSessionExpired && syncFailure && <Banner message={SYNC_FAILURE_MESSAGES[syncFailure]} />}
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
    </>
  );
}
