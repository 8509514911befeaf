import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { buildChart } from '@/test/chart-builders';
import { readRecord } from '@/test/chart-records';
import { createFakeConnection, createFakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { advanceTime } from '@/test/fake-timers';

import { LibraryProvider, useLibrary, useRepository } from '../library-context';
import { ServicesContext } from '../services-context';
import { SyncProvider, useSyncService } from '../sync-context';

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});

function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
}

async function renderProviders({ hasBackup = true } = {}) {
  const connection = createFakeConnection(createFakeServer());
  const backup = {
    serverUrl: '',
    httpAdapter: connection.adapter,
    googleSignIn: { requestIdToken: jest.fn() },
  };
  const services = { ...createFakeServices(), backup: hasBackup ? backup : null };
  const { result, unmount } = renderHook(
    () => ({
      repository: useRepository(),
      service: useSyncService(),
      summaries: useLibrary((state) => state.summaries),
    }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <LibraryProvider>
            <SyncProvider>{children}</SyncProvider>
          </LibraryProvider>
        </ServicesContext>
      ),
    },
  );
  if (hasBackup) await act(() => result.current.service.signIn('dev:drummer@example.com'));
  await advanceTime(0);
  connection.requests.length = 0;
  return { result, unmount, services, connection };
}

test.each(['inactive', 'background'] as const)(
  'the %s state saves an edit at once',
  async (appState) => {
    const { result, services } = await renderProviders({ hasBackup: false });
    act(() => void result.current.repository.createChart(buildChart()));
    const [{ id }] = result.current.summaries;
    result.current.repository.saveContent(id, buildChart([{}], { bpm: 90 }));
    changeAppState(appState);
    expect(readRecord(services.fileStore, id)?.content.bpm).toBe(90);
  },
);

test('returning to the foreground syncs', async () => {
  const { connection } = await renderProviders();
  changeAppState('active');
  await advanceTime(0);
  expect(connection.requests).toMatchObject([{ method: 'GET' }]);
});

test('leaving the foreground uploads an edit whose sync is still debounced', async () => {
  const { result, connection } = await renderProviders();
  act(() => void result.current.repository.createChart(buildChart()));
  await advanceTime(5000);
  result.current.repository.saveContent(
    result.current.summaries[0].id,
    buildChart([{}], { bpm: 90 }),
  );
  changeAppState('background');
  await advanceTime(0);
  expect(connection.requests.at(-1)).toMatchObject({ body: { content: { bpm: 90 } } });
});

test('leaving the foreground without changes sends no request', async () => {
  const { connection } = await renderProviders();
  changeAppState('background');
  await advanceTime(0);
  expect(connection.requests).toEqual([]);
});

test('regaining the network syncs', async () => {
  const { services, connection } = await renderProviders();
  services.network.emitReconnection();
  await advanceTime(1000);
  expect(connection.requests).toMatchObject([{ method: 'GET' }]);
});

test('unmounting aborts the run in progress', async () => {
  const { result, unmount, connection } = await renderProviders();
  act(() => void result.current.repository.createChart(buildChart()));
  connection.setFault('stalledResponse');
  changeAppState('active');
  await advanceTime(0);
  unmount();
  connection.stalledExchanges[0].resume();
  await advanceTime(60_000);
  expect(connection.requests).toMatchObject([{ method: 'GET' }]);
});

test('a build without backup keeps charts local', async () => {
  const { result } = await renderProviders({ hasBackup: false });
  act(() => void result.current.repository.createChart(buildChart()));
  changeAppState('active');
  await advanceTime(5000);
  expect(result.current.summaries).toMatchObject([{ syncState: 'local' }]);
});
