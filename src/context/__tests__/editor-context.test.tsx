import { act, render, screen } from '@testing-library/react-native';

import { setBpm } from '@/src/chart/edits/settings';
import { ChartLoader } from '@/src/components/ChartLoader';
import { buildChart } from '@/test/chart-builders';
import { readRecord, seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';

import { AppProviders } from '../app-providers';
import { selectCanUndo, useEditorStore } from '../editor-context';
import { useRepository } from '../library-context';
import { ServicesContext } from '../services-context';

beforeEach(() => jest.useFakeTimers());

function ContextProbe({ onRender }) {
  onRender({ store: useEditorStore(), repository: useRepository() });
  return null;
}

async function openChart(recordOverrides = {}) {
  const services = createFakeServices();
  const chartId = seedChart(services.fileStore, buildChart(), recordOverrides);
  const onRender = jest.fn();
  render(
    <ChartLoader chartId={chartId}>
      <ContextProbe onRender={onRender} />
    </ChartLoader>,
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <AppProviders>{children}</AppProviders>
        </ServicesContext>
      ),
    },
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { chartId, fileStore: services.fileStore, ...onRender.mock.lastCall?.[0] };
}

function changeTempo(store, bpm) {
  act(() => store.getState().applyEdit('Tempo', (chart) => setBpm(chart, bpm)));
}

describe('an open chart', () => {
  it('is saved at once when the Editor closes', async () => {
    const { chartId, fileStore, store } = await openChart();
    changeTempo(store, 90);
    changeTempo(store, 91);

    screen.rerender(<></>);

    expect(readRecord(fileStore, chartId).content.bpm).toBe(91);
  });

  it('takes a change from elsewhere and clears its history', async () => {
    const { chartId, repository, store } = await openChart();
    changeTempo(store, 90);

    act(() => repository.renameChart(chartId, 'Renamed'));

    expect(store.getState().content).toMatchObject({ title: 'Renamed', bpm: 90 });
    expect(selectCanUndo(store.getState())).toBe(false);
  });

  it('is replaced by "Chart not found" when it is deleted elsewhere', async () => {
    const { chartId, repository } = await openChart();

    act(() => repository.deleteChart(chartId));

    expect(screen.getByRole('heading', { name: 'Chart not found' })).toBeOnTheScreen();
  });
});

describe('a chart in a newer format', () => {
  it('says why it cannot be opened', async () => {
    await openChart({ formatVersion: 99 });

    expect(screen.getByText(/A newer version of Flamacue saved it/)).toBeOnTheScreen();
  });
});
