import type { FileStore } from './file-store';

export type SaveFailure = 'diskFull' | 'writeFailed';

export class StorageError extends Error {
  readonly failure: SaveFailure;

  constructor(failure: SaveFailure, path: string, options?: ErrorOptions) {
    super(`Could not write ${path}: ${failure}`, options);
    this.name = 'StorageError';
    this.failure = failure;
  }
}

/** Runs `write`, which changes the file at `path`, and rethrows its error as a StorageError. */
export function runWrite(fileStore: FileStore, path: string, write: () => void): void {
  try {
    write();
  } catch (cause) {
    throw new StorageError(fileStore.isDiskFull() ? 'diskFull' : 'writeFailed', path, { cause });
  }
}
