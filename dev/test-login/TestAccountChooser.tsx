import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';

import {
  AppText,
  Button,
  Card,
  Row,
  Screen,
  ScreenHeader,
  Section,
  TextField,
} from '@/src/components/controls';
import { sizes, spacing } from '@/src/theme';

import { useTestSignIn } from './test-sign-in';

const TEST_ACCOUNTS = [
  { email: 'drummer@example.com', description: 'Starts with twelve charts' },
  { email: 'student@example.com', description: 'Starts empty' },
];

/** Replaces Google's page in development. It is mounted outside the app's providers. */
export function TestAccountChooser(): ReactNode {
  const chooseAccount = useTestSignIn((state) => state.chooseAccount);
  if (!chooseAccount) return null;

  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => chooseAccount(null)}
    >
      <SafeAreaProvider>
        <Screen>
          <ScreenHeader title="Choose a test account" onBack={() => chooseAccount(null)} />
          <AccountForm onChoose={chooseAccount} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

interface AccountFormProps {
  onChoose: (email: string) => void;
}

function AccountForm({ onChoose }: AccountFormProps): ReactElement {
  const [text, setText] = useState('');
  const typedEmail = text.trim().toLowerCase();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AppText color="textSecondary">
        This development build signs in without Google. A new email creates an account.
      </AppText>
      <TextField
        label="Email"
        value={text}
        onChangeText={setText}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label="Continue"
        isDisabled={!z.email().safeParse(typedEmail).success}
        onPress={() => onChoose(typedEmail)}
      />
      <Section label="Test accounts">
        <Card>
          {TEST_ACCOUNTS.map(({ email, description }) => (
            <Row
              key={email}
              label={email}
              description={description}
              hasChevron
              onPress={() => onChoose(email)}
            />
          ))}
        </Card>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
});
