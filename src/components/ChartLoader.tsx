import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { PropsWithChildren, ReactElement } from 'react';

import { EditorProvider } from '@/src/context/editor-context';
import { useChartLookup } from '@/src/hooks/useChartLookup';

import { Button, EmptyState, Screen } from './controls';

const FAILURES = {
  notFound: {
    title: 'Chart not found',
    message: 'It may have been deleted, here or on another device.',
  },
  invalid: {
    title: 'This chart can’t be opened',
    message: 'Its file is damaged. Flamacue has left it as it is.',
  },
  newerFormat: {
    title: 'This chart can’t be opened',
    message: 'A newer version of Flamacue saved it. Update the app to open it.',
  },
  readFailed: {
    title: 'This chart can’t be opened',
    message: 'Its file could not be read. Try again in a moment.',
  },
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

  const failure = FAILURES[lookup.status === 'unreadable' ? lookup.cause : 'notFound'];
  return (
    <Screen>
      <EmptyState icon={FileQuestionMark} {...failure}>
        <Button label="Go to your charts" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
