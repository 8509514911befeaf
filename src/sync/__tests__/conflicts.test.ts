import { StorageError } from '@/src/storage/storage-error';
import { readRecord } from '@/test/chart-records';
import {
  createConflictScenario,
  createSyncedScenario,
  editAndSync,
  listRows,
  listServerTitles,
} from '@/test/sync-scenarios';
import { flushPromises, listRecords, type TestDevice } from '@/test/test-device';

import { getConflict } from '../conflicts';

function getFirstConflict({ repository: { records } }: TestDevice) {
  return getConflict(records, records.listSummaries()[0]);
}

describe('a chart edited on two devices', () => {
  test('keeps both versions through an offline restart', async () => {
    const { phone } = await createConflictScenario();
    phone.connection.setFault('lostRequest');
    await phone.restart();
    expect(getFirstConflict(phone)).toMatchObject({
      mine: { content: { title: 'Mine' } },
      theirs: { content: { title: 'Theirs' } },
    });
  });

  test('stays editable and is not uploaded', async () => {
    const { server, phone, id } = await createConflictScenario();
    await editAndSync(phone, id, 'Mine again');
    expect(listRows(phone)).toEqual(['Mine again: conflict']);
    expect(listServerTitles(server)).toEqual(['Theirs']);
  });

  test('takes a newer pulled version as theirs', async () => {
    const { phone, tablet, id } = await createConflictScenario();
    await editAndSync(tablet, id, 'Theirs again');
    await phone.service.syncNow();
    expect(getFirstConflict(phone)?.theirs.content?.title).toBe('Theirs again');
  });

  test.each([
    ['mine', ['Mine']],
    ['theirs', ['Theirs']],
    ['both', ['Mine copy', 'Theirs']],
  ] as const)('converges after keeping %s', async (choice, titles) => {
    const { phone, tablet, id } = await createConflictScenario();
    phone.service.resolveConflict(id, choice);
    await flushPromises();
    await tablet.service.syncNow();
    const expectedRows = titles.map((title) => `${title}: synced`);
    expect([listRows(phone), listRows(tablet)]).toEqual([expectedRows, expectedRows]);
  });

  test("gives the copy for keeping both the original's owner", async () => {
    const { phone, id } = await createConflictScenario();
    const [{ ownerId }] = listRecords(phone);
    phone.service.signOut();
    phone.service.resolveConflict(id, 'both');
    expect(listRecords(phone)).toMatchObject([{ ownerId }, { ownerId }]);
  });

  test('can be resolved offline', async () => {
    const { phone, id } = await createConflictScenario();
    phone.connection.setFault('lostRequest');
    phone.service.resolveConflict(id, 'both');
    await phone.restart();
    expect(listRows(phone)).toEqual(['Mine copy: pending', 'Theirs: synced']);
  });

  test('conflicts again when the server changed after the choice of mine', async () => {
    const { phone, tablet, id } = await createConflictScenario();
    await editAndSync(tablet, id, 'Unseen');
    phone.service.resolveConflict(id, 'mine');
    await flushPromises();
    expect(getFirstConflict(phone)?.theirs.content?.title).toBe('Unseen');
  });

  test('stays in conflict when the copy for keeping both cannot be saved', async () => {
    const { phone, id } = await createConflictScenario();
    phone.fileStore.setDiskFull(true);
    expect(() => phone.service.resolveConflict(id, 'both')).toThrow(StorageError);
    expect(listRows(phone)).toEqual(['Mine: conflict']);
  });

  test('returns as theirs when it is deleted without a choice', async () => {
    const { phone, id } = await createConflictScenario();
    phone.repository.deleteChart(id);
    await phone.service.syncNow();
    expect(listRows(phone)).toEqual(['Theirs: synced']);
  });
});

describe('a chart edited here and deleted elsewhere', () => {
  async function createDeletionConflict() {
    const scenario = await createSyncedScenario();
    scenario.tablet.repository.deleteChart(scenario.id);
    await scenario.tablet.service.syncNow();
    await editAndSync(scenario.phone, scenario.id, 'Mine');
    return scenario;
  }

  test('is a conflict without their content', async () => {
    const { phone } = await createDeletionConflict();
    expect(getFirstConflict(phone)?.theirs.content).toBeNull();
  });

  test('is restored by keeping mine', async () => {
    const { phone, tablet, id } = await createDeletionConflict();
    phone.service.resolveConflict(id, 'mine');
    await flushPromises();
    await tablet.service.syncNow();
    expect(listRows(tablet)).toEqual(['Mine: synced']);
  });

  test('is deleted by keeping theirs', async () => {
    const { phone, id } = await createDeletionConflict();
    phone.service.resolveConflict(id, 'theirs');
    expect(readRecord(phone.fileStore, id)).toBeUndefined();
  });
});
