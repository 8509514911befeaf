import { createFakeServer } from '@/test/fake-server';
import {
  createChart,
  createSyncedScenario,
  editAndSync,
  listRequests,
  listRows,
  OTHER_EMAIL,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState } from '@/test/test-device';

import { ACCOUNT_PATH } from '../account-store';

describe('the cursor', () => {
  test('pulls every page before the first push', async () => {
    const { phone, tablet, id } = await createSyncedScenario(createFakeServer({ pageSize: 2 }));
    ['A', 'B', 'C', 'D'].forEach((title) => createChart(tablet, title));
    await tablet.service.syncNow();
    await editAndSync(phone, id, 'Edited');
    expect(listRequests(phone)).toEqual([...Array(3).fill('GET /charts'), `PUT /charts/${id}`]);
    expect(listRows(phone)).toHaveLength(5);
  });

  test('is saved only after its page is on disk', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Newer');
    phone.fileStore.setFault((operation, path) => operation === 'write' && path.includes(id));
    await phone.service.syncNow();
    await phone.service.syncNow();
    expect(getAccountState(phone).syncFailure).toBe('storage');

    phone.fileStore.setFault(undefined);
    await phone.restart();
    expect(listRows(phone)).toEqual(['Newer: synced']);
  });

  test('survives a restart', async () => {
    const { tablet } = await createSyncedScenario();
    await tablet.restart();
    expect(tablet.connection.requests.at(-1)!.query).toEqual({ since: 1 });
  });

  test('is cleared when the format version of the app changes', async () => {
    const { tablet } = await createSyncedScenario();
    const savedState = JSON.parse(tablet.fileStore.readFile(ACCOUNT_PATH)!);
    tablet.fileStore.writeFile(ACCOUNT_PATH, JSON.stringify({ ...savedState, formatVersion: 0 }));
    await tablet.restart();
    expect(tablet.connection.requests.at(-1)!.query).toEqual({});
  });

  test("is cleared before a sign-in's session is saved", async () => {
    const { tablet } = await createSyncedScenario();
    tablet.secretStore.setItem = () => new Promise(() => {});
    void tablet.service.signIn(`dev:${OTHER_EMAIL}`);
    await flushPromises();
    expect(JSON.parse(tablet.fileStore.readFile(ACCOUNT_PATH)!)).toMatchObject({ cursor: null });
  });
});

test('a sync with no changes is one request and touches no chart file', async () => {
  const { tablet } = await createSyncedScenario();
  const observeOperation = jest.fn(() => false);
  tablet.fileStore.setFault(observeOperation);
  tablet.connection.requests.length = 0;
  await tablet.service.syncNow();
  expect(listRequests(tablet)).toEqual(['GET /charts']);
  expect(observeOperation).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.stringContaining('charts'),
  );
});
