import { getChartPath } from '@/src/storage/chart-files';
import { buildChart } from '@/test/chart-builders';
import { readRecord, seedChart } from '@/test/chart-records';
import { createFakeServer } from '@/test/fake-server';
import {
  advanceTime,
  createChart,
  createSyncedScenario,
  editAndSync,
  editChart,
  EMAIL,
  listRows,
  resumeExchanges,
  signIn,
  syncWithFault,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState, listRecords } from '@/test/test-device';

describe('a pulled chart', () => {
  test('is ignored when it is no newer than the local version', async () => {
    const { phone, id } = await createSyncedScenario();
    phone.service.signOut();
    editChart(phone, id, 'Edited');
    await signIn(phone);
    expect(listRows(phone)).toEqual(['Edited: synced']);
  });

  test('that the device has uploaded is skipped without reading its file', async () => {
    const { phone, id } = await createSyncedScenario();
    const observeOperation = jest.fn(() => false);
    phone.fileStore.setFault(observeOperation);
    await phone.service.syncNow();
    expect(getAccountState(phone).cursor).toBe(1);
    expect(observeOperation).not.toHaveBeenCalledWith('read', getChartPath(id));
  });

  test('replaces an unchanged chart, also in an open Editor', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    const listener = jest.fn();
    phone.repository.subscribeToChart(id, listener);
    await editAndSync(tablet, id, 'Newer');
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Newer: synced']);
    expect(listener.mock.calls).toMatchObject([[{ title: 'Newer' }]]);
  });

  test('conflicts with an edit that is not saved yet', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Theirs');
    await syncWithFault(phone, 'GET', 'stalledResponse');
    editChart(phone, id, 'Mine');
    await resumeExchanges(phone);
    expect(listRows(phone)).toEqual(['Mine: conflict']);
  });

  test('with equal content neither conflicts nor disturbs an open Editor', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    const listener = jest.fn();
    phone.repository.subscribeToChart(id, listener);
    await editAndSync(tablet, id, 'Same');
    await editAndSync(phone, id, 'Same');
    expect(listRecords(phone)).toMatchObject([{ version: 2, syncState: 'synced' }]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('that is a tombstone removes an unchanged chart', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    tablet.repository.deleteChart(id);
    await tablet.service.syncNow();
    await phone.service.syncNow();
    expect(readRecord(phone.fileStore, id)).toBeUndefined();
  });

  test('that was deleted here returns with a notice', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Edited');
    phone.repository.deleteChart(id);
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Edited: synced']);
    expect(getAccountState(phone).restoredCharts).toEqual([{ id, title: 'Edited' }]);

    phone.service.dismissRestoredChart(id);
    expect(getAccountState(phone).restoredCharts).toEqual([]);
  });

  test('never overwrites an unreadable file', async () => {
    const { phone, tablet, id } = await createSyncedScenario();
    phone.fileStore.writeFile(getChartPath(id), 'corrupt');
    await editAndSync(tablet, id, 'Newer');
    await phone.restart();
    expect(phone.fileStore.readFile(getChartPath(id))).toBe('corrupt');
  });

  test('is pulled again when its local file could not be read', async () => {
    const { phone, tablet, id } = await createSyncedScenario(createFakeServer({ pageSize: 1 }));
    await editAndSync(tablet, id, 'Newer');
    createChart(tablet, 'Other');
    await tablet.service.syncNow();
    phone.fileStore.setFault((operation, path) => operation === 'read' && path.includes(id));
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Original: synced', 'Other: synced']);

    phone.fileStore.setFault(undefined);
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Newer: synced', 'Other: synced']);
  });

  test('moves a different local chart with the same id to a new id', async () => {
    const { phone, id } = await createSyncedScenario();
    phone.service.signOut();
    seedChart(phone.fileStore, buildChart([{}], { title: 'Guest' }), { id });
    await phone.restart();
    await signIn(phone);
    expect(listRows(phone)).toEqual(['Guest: local', 'Original: synced']);
  });
});

describe.each([
  ['newerFormat', { formatVersion: 2 }],
  ['invalid', { content: buildChart([{ kick: 'r' }]) }],
])('a server version with the cause %s', (cause, overrides) => {
  async function createUnreadableScenario() {
    const scenario = await createSyncedScenario();
    const [chart] = scenario.server.listCharts(EMAIL);
    scenario.server.storeChart(EMAIL, { ...chart, version: 2, ...overrides } as typeof chart);
    return { ...scenario, chart };
  }

  test('marks only its chart', async () => {
    const { phone, tablet, id } = await createUnreadableScenario();
    createChart(tablet, 'Other');
    await tablet.service.syncNow();
    await phone.service.syncNow();
    expect(readRecord(phone.fileStore, id)).toMatchObject({ syncError: cause, version: 1 });
    expect(listRows(phone)).toContain('Other: synced');
  });

  test('is not overwritten by a local edit', async () => {
    const { server, phone, id } = await createUnreadableScenario();
    await editAndSync(phone, id, 'Edited');
    expect(server.listCharts(EMAIL)).toMatchObject([{ version: 2, ...overrides }]);
    expect(listRows(phone)).toEqual(['Edited: pending']);
  });

  test('is not overwritten by a local deletion', async () => {
    const { server, phone, id } = await createUnreadableScenario();
    await phone.service.syncNow();
    phone.repository.deleteChart(id);
    await phone.service.syncNow();
    expect(server.listCharts(EMAIL)).toMatchObject([{ version: 2, ...overrides }]);
  });

  test('is listed without a local copy until a readable version arrives', async () => {
    const { server, phone, id, chart } = await createUnreadableScenario();
    phone.repository.deleteChart(id);
    await phone.service.syncNow();
    await phone.restart();
    expect(getAccountState(phone).unreadableCharts).toEqual([{ id, cause }]);

    server.storeChart(EMAIL, { ...chart, version: 3 });
    await phone.service.syncNow();
    expect(getAccountState(phone).unreadableCharts).toEqual([]);
  });
});

describe('between the time slices that validate a page', () => {
  async function createPausedScenario() {
    const { phone, tablet, id } = await createSyncedScenario();
    await editAndSync(tablet, id, 'Theirs');
    createChart(tablet, 'Other');
    await tablet.service.syncNow();
    // The first chart of the page uses up the time slice.
    jest
      .spyOn(phone.repository.records, 'getSummary')
      .mockImplementationOnce(() => void phone.clock.setOffset(1000));
    void phone.service.syncNow();
    await flushPromises();
    return { phone, id };
  }

  test('an edit becomes a conflict', async () => {
    const { phone, id } = await createPausedScenario();
    editChart(phone, id, 'Mine');
    await advanceTime(phone, 0);
    expect(listRows(phone)).toEqual(['Mine: conflict', 'Other: synced']);
  });

  test('a sign-out discards the page', async () => {
    const { phone } = await createPausedScenario();
    phone.service.signOut();
    await advanceTime(phone, 0);
    expect(listRows(phone)).toEqual(['Original: local']);
  });
});
