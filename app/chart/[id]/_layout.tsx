import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChartLoader } from '@/src/components/ChartLoader';
import { STACK_OPTIONS } from '@/src/components/stack-options';

/** The Editor, Export and the stage view share one store, so the undo history survives a visit. */
export default function ChartLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ChartLoader key={id} chartId={id}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ChartLoader>
  );
}
