import { createChartRepository } from '@/src/storage/chart-repository';

import { createIdSequence } from './chart-builders';
import { createFakeClock } from './fake-clock';
import { createMemoryFileStore } from './memory-file-store';

/** Opens the repository as the app's first render does. Pass a used `fileStore` to restart. */
export function launchLibrary(fileStore = createMemoryFileStore()) {
  const clock = createFakeClock();
  const repository = createChartRepository({ fileStore, clock, createId: createIdSequence() });
  const { getState } = repository.records.libraryStore;
  const listTitles = () => getState().summaries.map((summary) => summary.title);
  return { fileStore, clock, repository, getState, listTitles };
}

/** Like `launchLibrary`, and waits until the index is reconciled with the files. */
export async function loadLibrary(fileStore = createMemoryFileStore()) {
  const library = launchLibrary(fileStore);
  await library.repository.records.loadIndex();
  return library;
}
