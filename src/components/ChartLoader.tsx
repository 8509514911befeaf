import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { PropsWithChildren, ReactElement } from 'react';

import { EditorProvider } from '@/src/context/editor-context';
import { useChartLookup } from '@/src/hooks/useChartLookup';

import { Button, EmptyState, Screen } from './controls';
import { UNREADABLE_MESSAGES } from './library/messages';

const NOT_FOUND = {
  title: 'Chart not found',
  message: 'It may have been deleted, here or on another device.',
};

interface ChartLoaderProps extends PropsWithChildren {
  chartId: string;
}

/** Provides the editor store of a chart to `children`, or says why the chart cannot be opened. */
export function ChartLoader({ chartId, children }: ChartLoaderProps): ReactElement {
  const lookup = useChartLookup(chartId);

  if (lookup.status === 'loaded') {
    return (
      <EditorProvider chartId={chartId} initialContent={lookup.content}>
        {children}
      </EditorProvider>
    );
  }

  const failure =
    lookup.status === 'unreadable'
      ? { title: 'This chart can’t be opened', message: UNREADABLE_MESSAGES[lookup.cause] }
      : NOT_FOUND;
  return (
    <Screen>
      <EmptyState icon={FileQuestionMark} {...failure}>
        <Button label="Go to your charts" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
