import { parseChartContent } from '@/src/chart/schema';
import { buildChart } from '@/test/chart-builders';
import { buildRecord, readRecord, seedChart } from '@/test/chart-records';
import { createMemoryFileStore } from '@/test/memory-file-store';
import { launchLibrary, loadLibrary } from '@/test/test-library';

import { getChartPath } from '../chart-files';

const GROOVE = buildChart([{ kick: 'x-------x', snare: '----a' }, {}], { title: 'Groove' });

test('a created chart is local and survives a restart', async () => {
  const { repository, fileStore } = await loadLibrary();
  const id = repository.createChart(GROOVE);
  expect(readRecord(fileStore, id)).toMatchObject({
    formatVersion: 1,
    ownerId: null,
    version: 0,
    syncState: 'local',
  });
  expect(launchLibrary(fileStore).repository.loadChart(id)).toEqual({
    status: 'loaded',
    content: GROOVE,
  });
});

test.each(['missing', '', '../account'])('the id "%s" is not found', async (id) => {
  const { repository, fileStore } = await loadLibrary();
  fileStore.writeFile('charts/../account.json', '{}');
  expect(repository.loadChart(id)).toEqual({ status: 'notFound' });
});

test('renaming trims the title and notifies an open Editor', async () => {
  const { repository, listTitles } = await loadLibrary();
  const id = repository.createChart(GROOVE);
  const listener = jest.fn();
  repository.subscribeToChart(id, listener);
  repository.renameChart(id, '  Shuffle ');
  expect(listTitles()).toEqual(['Shuffle']);
  expect(listener.mock.calls).toMatchObject([[{ title: 'Shuffle' }]]);
});

test("the Editor's own edits are not reported back to it", async () => {
  const { repository } = await loadLibrary();
  const id = repository.createChart(GROOVE);
  const listener = jest.fn();
  repository.subscribeToChart(id, listener);
  repository.saveContent(id, { ...GROOVE, bpm: 90 });
  repository.flush();
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['Renamed', 1],
  ['Groove', 0],
])(
  'a subscriber that loaded the chart before a rename to "%s" gets %i calls',
  async (title, expectedCount) => {
    const { repository } = await loadLibrary();
    const id = repository.createChart(GROOVE);
    const { content } = repository.loadChart(id) as { content: typeof GROOVE };
    repository.renameChart(id, title);
    const listener = jest.fn();
    repository.subscribeToChart(id, listener, content);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a duplicate includes unsaved edits', async () => {
  const { repository, fileStore } = await loadLibrary();
  const id = repository.createChart(GROOVE);
  repository.saveContent(id, { ...GROOVE, bpm: 90 });
  const copy = readRecord(fileStore, repository.duplicateChart(id)!);
  expect(copy?.content).toEqual({ ...GROOVE, bpm: 90, title: 'Groove copy' });
});

test('the duplicate of an 80-character title has a valid title', async () => {
  const { repository, fileStore } = await loadLibrary();
  const id = repository.createChart({ ...GROOVE, title: '🥁'.repeat(80) });
  const copy = readRecord(fileStore, repository.duplicateChart(id)!);
  expect(parseChartContent(copy?.content).title).toBe(`${'🥁'.repeat(75)} copy`);
});

test('deleting a local chart removes its file, and a late edit does not recreate it', async () => {
  const { repository, fileStore, clock } = await loadLibrary();
  const id = repository.createChart(GROOVE);
  repository.saveContent(id, { ...GROOVE, bpm: 90 });
  repository.deleteChart(id);
  repository.saveContent(id, { ...GROOVE, bpm: 91 });
  clock.advance(500);
  expect(fileStore.listFileNames('charts')).toEqual([]);
});

test('a tombstone is hidden from the Library and the Editor', async () => {
  const { repository, listTitles } = await loadLibrary();
  repository.setSignedInUserId('user');
  const id = repository.createChart(GROOVE);
  const listener = jest.fn();
  repository.subscribeToChart(id, listener);
  repository.deleteChart(id);
  expect(listTitles()).toEqual([]);
  expect(repository.loadChart(id)).toEqual({ status: 'notFound' });
  expect(listener.mock.calls).toEqual([[undefined]]);
});

describe.each([
  ['truncated JSON', 'invalid', '{"formatVersion":1,"id":'],
  ['an empty file', 'invalid', ''],
  ['invalid content', 'invalid', JSON.stringify(buildRecord({ ...GROOVE, bpm: 0 }, { id: 'bad' }))],
  ['the id of another chart', 'invalid', JSON.stringify(buildRecord(GROOVE))],
  ['a newer format', 'newerFormat', JSON.stringify({ ...buildRecord(GROOVE), formatVersion: 2 })],
])('a file with %s', (_, cause, text) => {
  function loadDamagedLibrary() {
    const fileStore = createMemoryFileStore();
    seedChart(fileStore, GROOVE);
    fileStore.writeFile(getChartPath('bad'), text);
    return loadLibrary(fileStore);
  }

  test('is listed with its cause beside the other charts', async () => {
    const { repository, getState, listTitles } = await loadDamagedLibrary();
    expect(listTitles()).toEqual(['Groove']);
    expect(getState().unreadableCharts).toMatchObject([{ id: 'bad', cause }]);
    expect(repository.loadChart('bad')).toMatchObject({ status: 'unreadable', cause });
  });

  test('is never overwritten or deleted', async () => {
    const { repository, fileStore } = await loadDamagedLibrary();
    repository.saveContent('bad', GROOVE);
    repository.renameChart('bad', 'Renamed');
    repository.deleteChart('bad');
    repository.flush();
    expect(fileStore.readFile(getChartPath('bad'))).toBe(text);
  });
});

test.each(['read', 'list'])('a failed %s is listed with its cause', async (failedOperation) => {
  const fileStore = createMemoryFileStore();
  seedChart(fileStore, GROOVE);
  fileStore.setFault((operation) => operation === failedOperation);
  const { getState } = await loadLibrary(fileStore);
  expect(getState()).toMatchObject({
    isLoading: false,
    unreadableCharts: [{ cause: 'readFailed' }],
  });
});

test('a chart is no longer listed as unreadable once it has been edited', async () => {
  const fileStore = createMemoryFileStore();
  const id = seedChart(fileStore, GROOVE);
  fileStore.setFault((operation) => operation === 'read');
  const { repository, getState } = await loadLibrary(fileStore);
  fileStore.setFault(undefined);
  repository.renameChart(id, 'Renamed');
  expect(getState()).toMatchObject({ summaries: [{ id }], unreadableCharts: [] });
});
