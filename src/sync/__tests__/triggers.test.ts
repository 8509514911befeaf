import {
  advanceTime,
  createChart,
  createGuestScenario,
  createSyncedScenario,
  editAndSync,
  editChart,
  listRequests,
  listRows,
  resumeExchanges,
  syncWithFault,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState } from '@/test/test-device';

import { RETRY_DELAYS_MS } from '../sync-scheduler';

test('a sync runs 5 s after the last edit', async () => {
  const { phone, id } = await createSyncedScenario();
  editChart(phone, id, 'First');
  await advanceTime(phone, 4000);
  editChart(phone, id, 'Second');
  await advanceTime(phone, 4999);
  expect(listRequests(phone)).toEqual([]);

  await advanceTime(phone, 1);
  expect(listRows(phone)).toEqual(['Second: synced']);
});

test('triggers during a run cause one more run after it', async () => {
  const { phone } = await createSyncedScenario();
  await syncWithFault(phone, 'GET', 'stalledResponse');
  void phone.service.syncNow();
  void phone.service.requestSync();
  await flushPromises();
  expect(listRequests(phone)).toHaveLength(1);

  await resumeExchanges(phone);
  expect(listRequests(phone)).toHaveLength(2);
});

test('isSyncing lasts as long as the run', async () => {
  const { phone } = await createSyncedScenario();
  await syncWithFault(phone, 'GET', 'stalledResponse');
  expect(getAccountState(phone).isSyncing).toBe(true);

  await resumeExchanges(phone);
  expect(getAccountState(phone).isSyncing).toBe(false);
});

test('repeated reconnections cause one run', async () => {
  const { phone } = await createSyncedScenario();
  phone.service.notifyReconnection();
  await advanceTime(phone, 500);
  phone.service.notifyReconnection();
  await advanceTime(phone, 1000);
  expect(listRequests(phone)).toEqual(['GET /charts']);
});

test('a failing sync is retried a limited number of times', async () => {
  const { phone } = await createSyncedScenario();
  phone.connection.setFault('lostRequest');
  await phone.service.syncNow();
  for (const delayMs of [...RETRY_DELAYS_MS, 3_600_000]) await advanceTime(phone, delayMs);
  expect(listRequests(phone)).toHaveLength(1 + RETRY_DELAYS_MS.length);
});

test('a guest sends no request', async () => {
  const { phone } = createGuestScenario();
  createChart(phone, 'Guest');
  phone.service.notifyReconnection();
  await advanceTime(phone, 60_000);
  expect(listRequests(phone)).toEqual([]);
});

test('an upload does not disturb the open Editor', async () => {
  const { phone, id } = await createSyncedScenario();
  const listener = jest.fn();
  phone.repository.subscribeToChart(id, listener);
  await editAndSync(phone, id, 'Edited');
  await phone.service.syncNow();
  expect(listener).not.toHaveBeenCalled();
});
