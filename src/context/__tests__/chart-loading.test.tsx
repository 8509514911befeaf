import { act, render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';

import { ChartLoader } from '@/src/components/ChartLoader';
import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';

import { AppProviders } from '../app-providers';
import { useEditor } from '../editor-context';
import { useRepository } from '../library-context';
import { ServicesContext } from '../services-context';

beforeEach(() => jest.useFakeTimers());

/** A layout effect runs after the chart is loaded and before the Editor subscribes to it. */
function ChartTitle({ chartId, changeChart }) {
  const repository = useRepository();
  useLayoutEffect(() => changeChart(repository, chartId), [changeChart, repository, chartId]);
  return <Text>{useEditor((state) => state.content.title)}</Text>;
}

it.each([
  ['replacement', (repository, id) => repository.renameChart(id, 'Renamed'), 'Renamed'],
  ['deletion', (repository, id) => repository.deleteChart(id), 'Chart not found'],
])('shows a %s that happens while the Editor mounts', async (_, changeChart, expectedText) => {
  const services = createFakeServices();
  const chartId = seedChart(services.fileStore, buildChart());

  render(
    <ServicesContext value={services}>
      <AppProviders>
        <ChartLoader chartId={chartId}>
          <ChartTitle chartId={chartId} changeChart={changeChart} />
        </ChartLoader>
      </AppProviders>
    </ServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
