import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/src/components/controls';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="Nothing here"
        message="This link does not lead anywhere in Flamacue."
      >
        <Button label="Go to your charts" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
