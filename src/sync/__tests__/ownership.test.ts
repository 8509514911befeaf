import { StorageError } from '@/src/storage/storage-error';
import { readRecord } from '@/test/chart-records';
import {
  createChart,
  createGuestScenario,
  createSyncedScenario,
  editChart,
  listRows,
  listServerTitles,
  OTHER_EMAIL,
  signIn,
} from '@/test/sync-scenarios';
import { flushPromises, getAccountState, listRecords } from '@/test/test-device';

describe('the upload offer', () => {
  async function createOfferScenario() {
    const { server, phone } = createGuestScenario();
    const id = createChart(phone, 'A');
    createChart(phone, 'B');
    await signIn(phone);
    return { server, phone, id };
  }

  test('is not made without local charts', async () => {
    const { phone } = createGuestScenario();
    await signIn(phone);
    expect(getAccountState(phone).hasUploadOffer).toBe(false);
  });

  test('uploads nothing while it is open, also after a restart', async () => {
    const { server, phone } = await createOfferScenario();
    await phone.restart();
    expect(getAccountState(phone).hasUploadOffer).toBe(true);
    expect(listServerTitles(server)).toEqual([]);
  });

  test.each([
    [true, ['A: synced', 'B: synced']],
    [false, ['A: local', 'B: local']],
  ])('with the answer %s applies to all charts', async (isAccepted, expectedRows) => {
    const { phone } = await createOfferScenario();
    await phone.service.answerUploadOffer(isAccepted);
    await flushPromises();
    expect(listRows(phone)).toEqual(expectedRows);
    expect(getAccountState(phone).hasUploadOffer).toBe(false);
  });

  describe('once declined', () => {
    async function createDeclinedScenario() {
      const scenario = await createOfferScenario();
      await scenario.phone.service.answerUploadOffer(false);
      return scenario;
    }

    test('lets a later chart sync', async () => {
      const { server, phone } = await createDeclinedScenario();
      createChart(phone, 'Later');
      await phone.service.syncNow();
      expect(listServerTitles(server)).toEqual(['Later']);
    });

    test('lets one chart be backed up', async () => {
      const { phone, id } = await createDeclinedScenario();
      phone.service.backUpChart(id);
      await flushPromises();
      expect(listRows(phone)).toEqual(['A: synced', 'B: local']);
    });

    test('keeps the duplicate of a local chart local', async () => {
      const { phone, id } = await createDeclinedScenario();
      phone.repository.duplicateChart(id);
      expect(listRows(phone)).toContain('A copy: local');
    });

    test('is not repeated when an expired session is renewed', async () => {
      const { server, phone } = await createDeclinedScenario();
      server.revokeSessions();
      await phone.service.syncNow();
      await signIn(phone);
      expect(getAccountState(phone).hasUploadOffer).toBe(false);
    });
  });
});

describe('a chart of the previous account', () => {
  async function createSecondAccountScenario() {
    const scenario = await createSyncedScenario();
    editChart(scenario.phone, scenario.id, 'Edited');
    scenario.phone.service.signOut();
    await signIn(scenario.phone, OTHER_EMAIL);
    return scenario;
  }

  test('is offered and not uploaded unasked', async () => {
    const { server, phone } = await createSecondAccountScenario();
    expect(listRows(phone)).toEqual(['Edited: local']);
    expect(getAccountState(phone).hasUploadOffer).toBe(true);
    expect(listServerTitles(server, OTHER_EMAIL)).toEqual([]);
  });

  test('is backed up as a copy that replaces the local original', async () => {
    const { server, phone, id } = await createSecondAccountScenario();
    phone.service.backUpChart(id);
    await flushPromises();
    expect(readRecord(phone.fileStore, id)).toBeUndefined();
    expect(listRecords(phone)).toMatchObject([{ version: 1, syncState: 'synced' }]);
    expect(listServerTitles(server, OTHER_EMAIL)).toEqual(['Edited']);
    expect(listServerTitles(server)).toEqual(['Original']);
  });

  test('stays when its copy cannot be saved', async () => {
    const { phone, id } = await createSecondAccountScenario();
    phone.fileStore.setDiskFull(true);
    expect(() => phone.service.backUpChart(id)).toThrow(StorageError);
    expect(listRecords(phone)).toMatchObject([{ id }]);
  });
});
