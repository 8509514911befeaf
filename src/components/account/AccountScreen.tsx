import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row, Screen, ScreenHeader } from '@/src/components/controls';
import { useServices } from '@/src/context/services-context';
import { useSync } from '@/src/context/sync-context';
import { sizes, spacing } from '@/src/theme';

import { AccountHeading } from './AccountHeading';
import { GuestView } from './GuestView';
import { LocalCopiesDialog } from './LocalCopiesDialog';
import { SignedInView } from './SignedInView';
import { SignInFooter } from './SignInFooter';
import { SyncFooter } from './SyncFooter';

export function AccountScreen(): ReactElement {
  const { backup } = useServices();
  const account = useSync((state) => state.account);
  const canSync = useSync((state) => state.account !== null && !state.isSessionExpired);
  const deletedUserId = useSync((state) => state.deletedUserId);

  return (
    <Screen>
      <ScreenHeader title="Account" />
      <ScrollView contentContainerStyle={styles.content}>
        {!backup && (
          <AccountHeading
            icon={CloudOff}
            title="Backup is unavailable"
            message="This version of Flamacue has no online backup. Your charts are saved on this device."
          />
        )}
        {backup && (account ? <SignedInView email={account.email} /> : <GuestView />)}
        <Card>
          <Row
            icon={Info}
            label="About Flamacue"
            hasChevron
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </ScrollView>
      {backup && (canSync ? <SyncFooter /> : <SignInFooter googleSignIn={backup.googleSignIn} />)}
      {deletedUserId !== null && <LocalCopiesDialog deletedUserId={deletedUserId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
