import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/src/components/controls';
import { ImportFlow } from '@/src/components/import/ImportFlow';

export default function ImportRoute(): ReactElement {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  return (
    <Screen>
      <ImportFlow key={uri} documentUri={uri} />
    </Screen>
  );
}
