import { range } from 'es-toolkit';

import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createMemoryFileStore } from '@/test/memory-file-store';
import { launchLibrary, loadLibrary } from '@/test/test-library';

import { CHART_DIRECTORY, getChartPath } from '../chart-files';
import { chartRecordSchema } from '../chart-record';
import { INDEX_PATHS } from '../index-file';

const CHART_COUNT = 40;
const TITLES = range(CHART_COUNT).map((index) => `Chart ${index}`);

/** Returns files with a saved index. "Chart 0" has the newest edit. */
async function createIndexedFiles() {
  const fileStore = createMemoryFileStore();
  const ids = TITLES.map((title, index) => {
    const updatedAt = new Date(Date.UTC(2025, 0, CHART_COUNT - index)).toISOString();
    return seedChart(fileStore, buildChart([{}], { title }), { updatedAt });
  });
  await loadLibrary(fileStore);
  return { fileStore, ids };
}

test('the first rows are available before the rest of the index is parsed', async () => {
  const { fileStore } = await createIndexedFiles();
  const { getState, listTitles } = launchLibrary(fileStore);
  expect(getState().isLoading).toBe(true);
  expect(listTitles()).toEqual(TITLES.slice(0, 12));
});

test('the first render reads the first rows and no other file', async () => {
  const { fileStore } = await createIndexedFiles();
  const observeOperation = jest.fn(() => false);
  fileStore.setFault(observeOperation);
  launchLibrary(fileStore);
  expect(observeOperation.mock.calls).toEqual([['read', INDEX_PATHS.firstRows]]);
});

test('a current index is reconciled with one fingerprint per chart', async () => {
  const { fileStore } = await createIndexedFiles();
  const getFingerprint = jest.spyOn(fileStore, 'getFingerprint');
  await loadLibrary(fileStore);
  expect(getFingerprint).toHaveBeenCalledTimes(CHART_COUNT);
});

test('a current index lists every chart without reading a chart file', async () => {
  const { fileStore } = await createIndexedFiles();
  fileStore.setFault((operation, path) => operation === 'read' && path.startsWith(CHART_DIRECTORY));
  expect((await loadLibrary(fileStore)).listTitles()).toEqual(TITLES);
});

test.each([
  ['empty', () => ''],
  ['truncated', (text: string) => text.slice(0, text.length / 3)],
  ['invalid', (text: string) => text.replaceAll('"4/4"', '"4/5"')],
])('an index that is %s is rebuilt', async (_, damageText) => {
  const { fileStore } = await createIndexedFiles();
  for (const path of Object.values(INDEX_PATHS)) {
    fileStore.writeFile(path, damageText(fileStore.readFile(path)!));
  }
  expect((await loadLibrary(fileStore)).listTitles()).toEqual(TITLES);
  expect(launchLibrary(fileStore).listTitles()).toHaveLength(12);
});

test('a stale index is corrected from the files', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository, clock } = await loadLibrary(fileStore);
  repository.deleteChart(ids[0]);
  repository.renameChart(ids[39], 'Renamed');
  clock.advance(1);
  repository.createChart(buildChart([{}], { title: 'New' }));
  expect((await loadLibrary(fileStore)).listTitles()).toEqual([
    'New',
    'Renamed',
    ...TITLES.slice(1, 39),
  ]);
});

test('changes made before reconciliation are kept', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository, listTitles } = launchLibrary(fileStore);
  fileStore.setFault((operation) => operation === 'write' || operation === 'delete');
  repository.deleteChart(ids[0]);
  repository.renameChart(ids[39], 'Renamed');
  await repository.records.loadIndex();
  fileStore.setFault(undefined);
  repository.flush();
  expect(listTitles()).toEqual(['Renamed', ...TITLES.slice(1, 39)]);
});

test('an edit moves its chart to the top', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository, listTitles } = await loadLibrary(fileStore);
  repository.saveContent(ids[39], buildChart([{}], { title: 'Edited' }));
  repository.flush();
  expect(listTitles()).toEqual(['Edited', ...TITLES.slice(0, 39)]);
});

test('a change of sync state does not move a row', async () => {
  const { repository, listTitles } = await loadLibrary();
  const [id] = ['A', 'B', 'C'].map((title) => repository.createChart(buildChart([{}], { title })));
  repository.records.putRecord({ ...repository.records.getRecord(id)!, syncState: 'synced' });
  expect(listTitles()).toEqual(['C', 'B', 'A']);
});

test('a file that is unchanged since its validation opens without another', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository } = await loadLibrary(fileStore);
  const parse = jest.spyOn(chartRecordSchema, 'parse');
  expect(repository.loadChart(ids[0]).status).toBe('loaded');
  expect(parse).not.toHaveBeenCalled();
  parse.mockRestore();
});

test('a file that changed after its validation is validated again', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository } = await loadLibrary(fileStore);
  seedChart(fileStore, buildChart([{}], { bpm: 0 }), { id: ids[0] });
  expect(repository.loadChart(ids[0]).status).toBe('unreadable');
});

test('a zeroed file with an unchanged fingerprint is reported as invalid', async () => {
  const { fileStore, ids } = await createIndexedFiles();
  const { repository } = await loadLibrary(fileStore);
  const path = getChartPath(ids[0]);
  const fingerprint = fileStore.getFingerprint(path);
  fileStore.writeFile(path, '\0\0\0');
  jest.spyOn(fileStore, 'getFingerprint').mockReturnValue(fingerprint);
  expect(repository.loadChart(ids[0])).toMatchObject({ status: 'unreadable', cause: 'invalid' });
});
