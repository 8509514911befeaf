import { readRecord } from '@/test/chart-records';
import {
  advanceTime,
  createChart,
  createConflictScenario,
  createGuestScenario,
  createSyncedScenario,
  editAndSync,
  editChart,
  EMAIL,
  listRequests,
  listRows,
  listServerTitles,
  OTHER_EMAIL,
  resumeExchanges,
  signIn,
  syncWithFault,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState, listRecords } from '@/test/test-device';

import { ACCOUNT_PATH } from '../account-store';
import { SESSION_KEY } from '../session-storage';

const NEW_EPOCH = '11111111-1111-4111-8111-111111111111';

describe('sign-in', () => {
  test('restores the charts of the account', async () => {
    const { tablet } = await createSyncedScenario();
    expect(listRows(tablet)).toEqual(['Original: synced']);
    expect(getAccountState(tablet).lastSyncAt).not.toBeNull();
  });

  test('that the server refuses leaves the user signed out', async () => {
    const { phone } = createGuestScenario();
    await expect(phone.service.signIn('invalid')).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(getAccountState(phone).account).toBeNull();
  });

  test('whose session cannot be saved leaves the user signed out', async () => {
    const { phone } = createGuestScenario();
    phone.secretStore.setItem = () => Promise.reject(new Error('Keychain is locked'));
    await expect(signIn(phone)).rejects.toMatchObject({ failure: 'writeFailed' });
    expect(getAccountState(phone).account).toBeNull();
  });

  test('discards the responses of the previous account', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Newer');
    await syncWithFault(phone, 'GET', 'stalledResponse');
    await signIn(phone, OTHER_EMAIL);
    await resumeExchanges(phone);
    expect(listRows(phone)).toEqual(['Original: local']);
    expect(getAccountState(phone).cursor).toBe(0);
  });
});

describe('a launch', () => {
  test('discards a session that survived a reinstall', async () => {
    const { phone } = await createSyncedScenario();
    phone.fileStore.deleteFile(ACCOUNT_PATH);
    await phone.restart();
    expect(getAccountState(phone).account).toBeNull();
    expect(await phone.secretStore.getItem(SESSION_KEY)).toBeNull();
  });

  test('asks for sign-in when the account has no session', async () => {
    const { phone } = await createSyncedScenario();
    await phone.secretStore.deleteItem(SESSION_KEY);
    await phone.restart();
    expect(getAccountState(phone)).toMatchObject({
      account: { email: EMAIL },
      isSessionExpired: true,
    });
  });
});

describe('a 401', () => {
  test('causes one refresh and a retry', async () => {
    const { server, phone } = await createSyncedScenario();
    server.expireTokens();
    await phone.service.syncNow();
    expect(listRequests(phone)).toEqual(['GET /charts', 'POST /auth/refresh', 'GET /charts']);
  });

  test('leaves a refreshed session that survives a restart', async () => {
    const { server, phone } = await createSyncedScenario();
    server.expireTokens();
    await phone.service.syncNow();
    await phone.restart();
    expect(getAccountState(phone)).toMatchObject({ isSessionExpired: false, syncFailure: null });
  });

  test('on several requests is served by one refresh', async () => {
    const { server, phone } = await createSyncedScenario();
    ['A', 'B', 'C'].forEach((title) => createChart(phone, title));
    await syncWithFault(phone, 'PUT', 'stalledRequest');
    server.expireTokens();
    phone.connection.stalledExchanges.slice(0, 2).forEach((exchange) => exchange.resume());
    await flushPromises();
    await resumeExchanges(phone);
    expect(listRequests(phone).filter((request) => request.includes('refresh'))).toHaveLength(1);
    expect(listServerTitles(server)).toEqual(['A', 'B', 'C', 'Original']);
  });

  test('after a refresh is not retried again', async () => {
    const { phone } = await createSyncedScenario();
    await syncWithFault(phone, 'GET', { status: 401 });
    expect(listRequests(phone)).toHaveLength(3);
  });

  test('with a refused refresh asks for sign-in and keeps charts pending', async () => {
    const { server, phone, id } = await createSyncedScenario();
    server.revokeSessions();
    await editAndSync(phone, id, 'Edited');
    await advanceTime(phone, 500);
    expect(getAccountState(phone).isSessionExpired).toBe(true);
    expect(listRows(phone)).toEqual(['Edited: pending']);

    await signIn(phone);
    expect(listRows(phone)).toEqual(['Edited: synced']);
  });

  test('with a lost refresh response does not ask for sign-in', async () => {
    const { server, phone } = await createSyncedScenario();
    server.expireTokens();
    await syncWithFault(phone, 'POST', 'lostResponse');
    expect(getAccountState(phone)).toMatchObject({
      isSessionExpired: false,
      syncFailure: 'offline',
    });
  });
});

describe('sign-out', () => {
  test('revokes the token and deletes the session', async () => {
    const { phone } = await createSyncedScenario();
    phone.service.signOut();
    expect(await phone.secretStore.getItem(SESSION_KEY)).toBeNull();
    expect(listRequests(phone)).toEqual(['POST /auth/sign-out']);
  });

  test('works offline, and charts show local but keep their sync state', async () => {
    const { phone } = await createConflictScenario();
    const expectedRecords = listRecords(phone);
    phone.connection.setFault('lostRequest');
    phone.service.signOut();
    await phone.restart();
    expect(listRows(phone)).toEqual(['Mine: local']);
    expect(listRecords(phone)).toEqual(expectedRecords);
  });

  test('keeps a pending deletion for the next sign-in', async () => {
    const { server, phone, id } = await createSyncedScenario();
    phone.repository.deleteChart(id);
    phone.service.signOut();
    await signIn(phone);
    expect(listServerTitles(server)).toEqual(['(tombstone)']);
  });

  test('leaves later edits pending for the next sign-in', async () => {
    const { server, phone, id } = await createSyncedScenario();
    phone.service.signOut();
    editChart(phone, id, 'Edited');
    await signIn(phone);
    expect(listServerTitles(server)).toEqual(['Edited']);
  });

  test('makes a deletion remove only the local copy', async () => {
    const { phone, id } = await createSyncedScenario();
    phone.service.signOut();
    phone.repository.deleteChart(id);
    expect(readRecord(phone.fileStore, id)).toBeUndefined();

    await signIn(phone);
    expect(listRows(phone)).toEqual(['Original: synced']);
  });

  test('aborts a run: no further request, and its response is discarded', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Newer');
    createChart(phone, 'Unsent');
    await syncWithFault(phone, 'GET', 'stalledResponse');
    phone.service.signOut();
    await resumeExchanges(phone);
    await advanceTime(phone, 600_000);
    expect(listRequests(phone)).toEqual(['GET /charts', 'POST /auth/sign-out']);
    expect(listRows(phone)).toEqual(['Original: local', 'Unsent: local']);
  });
});

describe('a new epoch', () => {
  test('makes the charts pending at version 0, without writeId or conflict', async () => {
    const { server, phone } = await createConflictScenario();
    createChart(phone, 'In flight');
    await syncWithFault(phone, 'PUT', 'lostRequest');
    server.restoreBackup(server.createBackup());
    phone.connection.setFault(({ method }) => (method === 'GET' ? 'lostRequest' : undefined));
    await signIn(phone);
    const expectedRecord = { version: 0, syncState: 'pending', writeId: null, conflict: null };
    expect(listRecords(phone)).toMatchObject([expectedRecord, expectedRecord]);
  });

  test('uploads the charts that the restored database lacks', async () => {
    const { server, phone } = await createSyncedScenario();
    const backup = server.createBackup();
    createChart(phone, 'After backup');
    await phone.service.syncNow();
    server.restoreBackup(backup);
    await signIn(phone);
    expect(listServerTitles(server)).toEqual(['After backup', 'Original']);
  });

  test('is saved only after the charts are reset', async () => {
    const { server, phone, id } = await createSyncedScenario();
    const backup = server.createBackup();
    await editAndSync(phone, id, 'After backup');
    server.restoreBackup(backup);
    phone.fileStore.setFault((operation, path) => operation === 'write' && path.includes(id));
    await expect(signIn(phone)).rejects.toMatchObject({ failure: 'writeFailed' });

    phone.fileStore.setFault(undefined);
    await phone.restart();
    await signIn(phone);
    expect(listRows(phone)).toEqual(['After backup: conflict']);
  });

  test('in a refreshed session is applied too', async () => {
    const { server, phone } = await createSyncedScenario();
    server.expireTokens();
    phone.connection.setFault((request) => {
      if (request.path !== '/auth/refresh') return undefined;
      const session = server.handleRequest(request).body as object;
      return { status: 200, body: { ...session, epoch: NEW_EPOCH } };
    });
    await phone.service.syncNow();
    expect(Object.values(getAccountState(phone).epochByUserId)).toEqual([NEW_EPOCH]);
    expect(listRows(phone)).toEqual(['Original: synced']);
  });
});
