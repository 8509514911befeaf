import { readRecord } from '@/test/chart-records';
import {
  advanceTime,
  createChart,
  createGuestScenario,
  createSyncedScenario,
  editAndSync,
  editChart,
  EMAIL,
  listRows,
  listServerTitles,
  resumeExchanges,
  signIn,
  syncWithFault,
} from '@/test/sync-scenarios';
import { getAccountState, listRecords } from '@/test/test-device';

describe('an upload', () => {
  test('sends the last server version plus one', async () => {
    const { server, phone, id } = await createSyncedScenario();
    await editAndSync(phone, id, 'Edited');
    expect(server.listCharts(EMAIL)).toMatchObject([{ id, version: 2 }]);
    expect(readRecord(phone.fileStore, id)).toMatchObject({ version: 2, syncState: 'synced' });
  });

  test('leaves a chart that was edited meanwhile pending at the new version', async () => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'First');
    await syncWithFault(phone, 'PUT', 'stalledResponse');
    editChart(phone, id, 'Second');
    await resumeExchanges(phone);
    expect(listRecords(phone)).toMatchObject([
      { version: 2, syncState: 'pending', content: { title: 'Second' } },
    ]);
  });

  test('that is stale marks the chart as conflict', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    editChart(phone, id, 'Mine');
    await syncWithFault(phone, 'PUT', 'stalledRequest');
    await editAndSync(tablet, id, 'Theirs');
    await resumeExchanges(phone);
    expect(listRows(phone)).toEqual(['Mine: conflict']);
  });

  test.each([
    ['lostRequest' as const, 'offline'],
    [{ status: 429 }, 'server'],
    [{ status: 503 }, 'server'],
  ])('that fails with %j stays pending and is retried later', async (fault, syncFailure) => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'Edited');
    await syncWithFault(phone, 'PUT', fault);
    expect(listRows(phone)).toEqual(['Edited: pending']);
    expect(getAccountState(phone)).toMatchObject({ syncFailure, isSyncing: false });

    await advanceTime(phone, 5000);
    expect(listRows(phone)).toEqual(['Edited: synced']);
    expect(getAccountState(phone).syncFailure).toBeNull();
  });

  test('that always fails does not block the other charts', async () => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'Failing');
    phone.repository.flush();
    createChart(phone, 'Other');
    phone.connection.setFault(({ path }) => (path.endsWith(id) ? { status: 500 } : undefined));
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Failing: pending', 'Other: synced']);
  });
});

describe('writeId', () => {
  test('is on disk before the request is sent', async () => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'Edited');
    await syncWithFault(phone, 'PUT', 'stalledRequest');
    const [{ request }] = phone.connection.stalledExchanges;
    expect(request.body).toMatchObject({ writeId: readRecord(phone.fileStore, id)!.writeId });
  });

  test('is reused until the outcome is known', async () => {
    const { server, phone, id } = await createSyncedScenario();
    editChart(phone, id, 'First');
    await syncWithFault(phone, 'PUT', 'lostRequest');
    const { writeId } = readRecord(phone.fileStore, id)!;
    await editAndSync(phone, id, 'Second');
    expect(server.listCharts(EMAIL)).toMatchObject([{ writeId }]);
    expect(readRecord(phone.fileStore, id)!.writeId).toBeNull();
  });

  test('identifies a write whose response was lost, also after a restart', async () => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'Edited');
    await syncWithFault(phone, 'PUT', 'lostResponse');
    await phone.restart();
    expect(listRecords(phone)).toMatchObject([{ version: 2, syncState: 'synced' }]);
  });

  test('in a pulled chart causes another upload when the content differs', async () => {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'First');
    await syncWithFault(phone, 'PUT', 'lostResponse');
    await editAndSync(phone, id, 'Second');
    expect(listRecords(phone)).toMatchObject([
      { version: 3, syncState: 'synced', content: { title: 'Second' } },
    ]);
  });

  test('in a 409 causes another upload when the content differs', async () => {
    const { server, phone, id } = await createSyncedScenario();
    editChart(phone, id, 'First');
    await syncWithFault(phone, 'PUT', 'stalledRequest');
    phone.connection.stalledExchanges[0].timeOut();
    editChart(phone, id, 'Second');
    await syncWithFault(phone, 'PUT', 'stalledRequest');
    await resumeExchanges(phone);
    expect(server.listCharts(EMAIL)).toMatchObject([{ version: 3, content: { title: 'Second' } }]);
    expect(listRows(phone)).toEqual(['Second: synced']);
  });
});

describe('a deletion', () => {
  test('keeps a tombstone until the server confirms it', async () => {
    const { server, phone, id } = await createSyncedScenario();
    phone.repository.deleteChart(id);
    await syncWithFault(phone, 'DELETE', 'lostRequest');
    expect(readRecord(phone.fileStore, id)).toMatchObject({ deletedAt: expect.any(String) });

    await phone.restart();
    expect(readRecord(phone.fileStore, id)).toBeUndefined();
    expect(listServerTitles(server)).toEqual(['(tombstone)']);
  });

  test('whose response was lost is confirmed by the next pull', async () => {
    const { phone, id } = await createSyncedScenario();
    phone.repository.deleteChart(id);
    await syncWithFault(phone, 'DELETE', 'lostResponse');
    await phone.service.syncNow();
    expect(readRecord(phone.fileStore, id)).toBeUndefined();
  });

  test.each(['stalledRequest', 'stalledResponse', 'lostRequest', 'lostResponse'] as const)(
    'during a first upload with a %s reaches the server',
    async (fault) => {
      const { server, phone } = createGuestScenario();
      await signIn(phone);
      const id = createChart(phone, 'New');
      await syncWithFault(phone, 'PUT', fault);
      phone.repository.deleteChart(id);
      await resumeExchanges(phone);
      await phone.service.syncNow();
      expect(listServerTitles(server)).toEqual(['(tombstone)']);
      expect(listRows(phone)).toEqual([]);
    },
  );
});

describe('a refused chart', () => {
  async function createRefusalScenario(status = 400) {
    const { phone, id } = await createSyncedScenario();
    editChart(phone, id, 'Refused');
    createChart(phone, 'Other');
    phone.connection.setFault(({ path }) => (path.endsWith(id) ? { status } : undefined));
    await phone.service.requestSync();
    phone.connection.setFault(undefined);
    return { phone, id };
  }

  test.each([
    [400, 'refused'],
    [413, 'overLimit'],
  ])('shows the cause of a %i while the others sync', async (status, syncError) => {
    const { phone, id } = await createRefusalScenario(status);
    expect(readRecord(phone.fileStore, id)).toMatchObject({ syncError });
    expect(listRows(phone)).toEqual(['Other: synced', 'Refused: pending']);
  });

  test('is not sent again by an automatic run', async () => {
    const { phone } = await createRefusalScenario();
    await phone.service.requestSync();
    expect(listRows(phone)).toContain('Refused: pending');
  });

  test('is sent again by Sync now', async () => {
    const { phone } = await createRefusalScenario();
    await phone.service.syncNow();
    expect(listRows(phone)).toContain('Refused: synced');
  });

  test('is sent again after an edit', async () => {
    const { phone, id } = await createRefusalScenario();
    editChart(phone, id, 'Shortened');
    await phone.service.requestSync();
    expect(listRows(phone)).toContain('Shortened: synced');
  });
});
