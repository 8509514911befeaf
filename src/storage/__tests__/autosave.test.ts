import { range } from 'es-toolkit';

import { buildChart } from '@/test/chart-builders';
import { readRecord } from '@/test/chart-records';
import { loadLibrary } from '@/test/test-library';

import { RETRY_DELAY_MS } from '../autosave';
import { getChartPath } from '../chart-files';

const SAVE_DEADLINE_MS = 500;
const INITIAL_BPM = 120;

async function openChart() {
  const library = await loadLibrary();
  const id = library.repository.createChart(buildChart([{}], { bpm: INITIAL_BPM }));
  library.repository.loadChart(id);
  return {
    ...library,
    id,
    setBpm: (bpm: number) => library.repository.saveContent(id, buildChart([{}], { bpm })),
    readSavedBpm: () => readRecord(library.fileStore, id)?.content.bpm,
  };
}

test('an edit touches no file and does not update the Library', async () => {
  const { fileStore, getState, setBpm } = await openChart();
  const observeOperation = jest.fn(() => false);
  fileStore.setFault(observeOperation);
  const initialState = getState();
  setBpm(90);
  expect(observeOperation).not.toHaveBeenCalled();
  expect(getState()).toBe(initialState);
});

test('continuous editing saves every edit within the deadline', async () => {
  const { clock, setBpm, readSavedBpm } = await openChart();
  const editIntervalMs = 100;
  for (const bpm of range(INITIAL_BPM + 1, INITIAL_BPM + 30)) {
    setBpm(bpm);
    clock.advance(editIntervalMs);
    expect(readSavedBpm()).toBeGreaterThan(bpm - SAVE_DEADLINE_MS / editIntervalMs);
  }
});

test('a burst of edits writes the chart once and not the index', async () => {
  const { fileStore, clock, id, setBpm } = await openChart();
  const writeFile = jest.spyOn(fileStore, 'writeFile');
  range(60, 70).forEach(setBpm);
  clock.advance(SAVE_DEADLINE_MS);
  expect(writeFile.mock.calls.map(([path]) => path)).toEqual([`${getChartPath(id)}.tmp`]);
});

test('flush saves at once', async () => {
  const { repository, setBpm, readSavedBpm } = await openChart();
  setBpm(90);
  repository.flush();
  expect(readSavedBpm()).toBe(90);
});

describe('a failed save', () => {
  test('on a full disk keeps the edit in memory and the file intact', async () => {
    const { repository, fileStore, id, getState, setBpm, readSavedBpm } = await openChart();
    fileStore.setDiskFull(true);
    setBpm(90);
    repository.flush();
    expect(getState().saveFailure).toBe('diskFull');
    expect(repository.loadChart(id)).toMatchObject({ content: { bpm: 90 } });
    expect(readSavedBpm()).toBe(INITIAL_BPM);
  });

  test('with free space is reported as a write failure', async () => {
    const { repository, fileStore, getState, setBpm } = await openChart();
    fileStore.setFault((operation) => operation === 'write');
    setBpm(90);
    repository.flush();
    expect(getState().saveFailure).toBe('writeFailed');
  });

  test('is retried until it succeeds', async () => {
    const { fileStore, clock, getState, setBpm, readSavedBpm } = await openChart();
    fileStore.setDiskFull(true);
    setBpm(90);
    clock.advance(3 * RETRY_DELAY_MS);
    fileStore.setDiskFull(false);
    clock.advance(RETRY_DELAY_MS);
    expect(readSavedBpm()).toBe(90);
    expect(getState().saveFailure).toBeNull();
  });

  test('of a new chart keeps it in the Library', async () => {
    const { repository, fileStore, listTitles } = await loadLibrary();
    fileStore.setDiskFull(true);
    const id = repository.createChart(buildChart([{}], { title: 'New' }));
    expect(listTitles()).toEqual(['New']);
    expect(repository.loadChart(id).status).toBe('loaded');
  });

  test('does not keep another chart from being saved', async () => {
    const { repository, fileStore, id, setBpm } = await openChart();
    fileStore.setFault((operation, path) => operation === 'write' && path.includes(id));
    setBpm(90);
    expect(readRecord(fileStore, repository.createChart(buildChart()))).toBeDefined();
  });
});

describe('recovery', () => {
  test.each([
    ['write', INITIAL_BPM],
    ['move', 90],
    ['rename', 90],
  ])('after an interrupted %s leaves one complete file', async (failedOperation, expectedBpm) => {
    const { repository, fileStore, id, setBpm } = await openChart();
    repository.records.saveIndex();
    fileStore.setFault((operation) => operation === failedOperation);
    setBpm(90);
    repository.flush();
    fileStore.setFault(undefined);

    const { getState } = await loadLibrary(fileStore);
    expect(getState()).toMatchObject({ summaries: [{ bpm: expectedBpm }], unreadableCharts: [] });
    expect(fileStore.listFileNames('charts')).toEqual([`${id}.json`]);
  });

  test('keeps the only copy when a failed rename is followed by a failed write', async () => {
    const { repository, fileStore, setBpm } = await openChart();
    for (const [failedOperation, bpm] of [
      ['rename', 90],
      ['write', 91],
    ] as const) {
      fileStore.setFault((operation) => operation === failedOperation);
      setBpm(bpm);
      repository.flush();
    }
    fileStore.setFault(undefined);
    expect((await loadLibrary(fileStore)).getState().summaries).toMatchObject([{ bpm: 90 }]);
  });

  test('does not replace a file that has a newer format', async () => {
    const { fileStore, id } = await openChart();
    const path = getChartPath(id);
    fileStore.moveFile(path, `${path}.tmp`);
    fileStore.writeFile(path, '{"formatVersion":2}');
    await loadLibrary(fileStore);
    expect(fileStore.readFile(path)).toBe('{"formatVersion":2}');
  });
});
