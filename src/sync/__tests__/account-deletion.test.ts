import { readRecord } from '@/test/chart-records';
import {
  createChart,
  createSyncedScenario,
  EMAIL,
  listRows,
  listServerTitles,
  OTHER_EMAIL,
  resumeExchanges,
  signIn,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState, listRecords } from '@/test/test-device';

test('deletion empties the server and signs out', async () => {
  const { server, phone } = await createSyncedScenario();
  const { userId } = getAccountState(phone).account!;
  await phone.service.deleteAccount();
  expect(server.hasAccount(EMAIL)).toBe(false);
  expect(getAccountState(phone)).toMatchObject({ account: null, deletedUserId: userId });
});

test.each(['lostRequest', 'lostResponse'] as const)(
  'a %s changes nothing on the device',
  async (fault) => {
    const { phone } = await createSyncedScenario();
    const expectedState = getAccountState(phone);
    phone.connection.setFault(fault);
    await expect(phone.service.deleteAccount()).rejects.toMatchObject({ kind: 'network' });
    expect(getAccountState(phone)).toEqual(expectedState);
    expect(listRows(phone)).toEqual(['Original: synced']);
  },
);

test('a sync that is refused during the deletion does not hide its confirmation', async () => {
  const { phone } = await createSyncedScenario();
  phone.connection.setFault(({ path }) => (path === '/account' ? 'stalledResponse' : undefined));
  const deletion = phone.service.deleteAccount();
  await flushPromises();
  await phone.service.syncNow();
  await resumeExchanges(phone);
  await deletion;
  expect(getAccountState(phone)).toMatchObject({ account: null, isSessionExpired: false });
});

test('kept copies show local and keep their ownerId', async () => {
  const { phone } = await createSyncedScenario();
  const { userId } = getAccountState(phone).account!;
  await phone.service.deleteAccount();
  phone.service.answerLocalCopies(true);
  expect(listRows(phone)).toEqual(['Original: local']);
  expect(listRecords(phone)).toMatchObject([{ ownerId: userId }]);
});

test('copies are kept when the app closes before the choice', async () => {
  const { phone } = await createSyncedScenario();
  await phone.service.deleteAccount();
  await phone.restart();
  expect(listRows(phone)).toEqual(['Original: local']);
  expect(getAccountState(phone).deletedUserId).toBeNull();
});

test("removing the copies spares other accounts' charts and those never backed up", async () => {
  const { phone } = await createSyncedScenario();
  phone.service.signOut();
  createChart(phone, 'Guest');
  await signIn(phone, OTHER_EMAIL);
  createChart(phone, 'Uploaded');
  await phone.service.syncNow();
  createChart(phone, 'Not uploaded');
  await phone.service.deleteAccount();
  phone.service.answerLocalCopies(false);
  expect(listRows(phone)).toEqual(['Guest: local', 'Not uploaded: local', 'Original: local']);
});

test('tombstones of the deleted account are removed', async () => {
  const { phone, id } = await createSyncedScenario();
  phone.repository.deleteChart(id);
  await phone.service.deleteAccount();
  expect(readRecord(phone.fileStore, id)).toBeUndefined();
});

test('another device is asked to sign in and keeps its charts', async () => {
  const { phone, tablet } = await createSyncedScenario();
  await phone.service.deleteAccount();
  await tablet.service.syncNow();
  expect(getAccountState(tablet).isSessionExpired).toBe(true);
  expect(listRecords(tablet)).toHaveLength(1);
});

test('a re-created account receives the kept copies only through the upload offer', async () => {
  const { server, phone } = await createSyncedScenario();
  await phone.service.deleteAccount();
  await signIn(phone);
  expect(getAccountState(phone).hasUploadOffer).toBe(true);
  expect(listServerTitles(server)).toEqual([]);
});
