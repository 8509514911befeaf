import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/src/components/controls';
import { useServices } from '@/src/context/services-context';
import { useSync } from '@/src/context/sync-context';

import { AccountHeading } from './AccountHeading';
import { AccountLayout } from './AccountLayout';
import { GuestView } from './GuestView';
import { LocalCopiesDialog } from './LocalCopiesDialog';
import { SignedInView } from './SignedInView';

export function AccountScreen(): ReactElement {
  const { backup } = useServices();
  const account = useSync((state) => state.account);
  const deletedUserId = useSync((state) => state.deletedUserId);

  return (
    <Screen>
      <ScreenHeader title="Account" />
      {!backup && (
        <AccountLayout
          heading={
            <AccountHeading
              icon={CloudOff}
              title="Backup is unavailable"
              message="This version of Flamacue has no online backup. Your charts are saved on this device."
            />
          }
        />
      )}
      {backup && (account ? <SignedInView email={account.email} /> : <GuestView />)}
      {deletedUserId !== null && <LocalCopiesDialog deletedUserId={deletedUserId} />}
    </Screen>
  );
}
