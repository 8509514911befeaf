import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, EmptyState, Screen } from '@/src/components/controls';
import { spacing } from '@/src/theme';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved charts are safe on this device."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
      <AppText
        selectable
        variant="metadata"
        color="textSecondary"
        numberOfLines={4}
        style={styles.detail}
      >
        {error.message}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { margin: spacing.xl, textAlign: 'center' },
});
