import { isJSON } from 'es-toolkit';

import type { FileStore } from './file-store';
import { runWrite } from './storage-error';

export const TEMPORARY_SUFFIX = '.tmp';

/** A JSON file that holds its previous or its new text after a crash at any point of a write. */
export interface AtomicFile {
  /** Completes or discards an interrupted write. Call it before reading the file. */
  recover(): void;
  /** Throws a StorageError on failure. */
  write(text: string): void;
  /** Throws a StorageError on failure. */
  delete(): void;
}

/** Recovery replaces an existing file only when `isValid` accepts both the old and the new text. */
export function openAtomicFile(
  fileStore: FileStore,
  path: string,
  isValid: (text: string) => boolean = isJSON,
): AtomicFile {
  const temporaryPath = path + TEMPORARY_SUFFIX;

  function recover(): void {
    const temporaryText = fileStore.readFile(temporaryPath);
    if (temporaryText === undefined) return;
    const isTruncated = !isJSON(temporaryText);
    if (isTruncated) return fileStore.deleteFile(temporaryPath);

    const text = fileStore.readFile(path);
    if (text === undefined || (isValid(text) && isValid(temporaryText))) {
      fileStore.moveFile(temporaryPath, path);
    }
  }

  return {
    recover,
    write: (text) =>
      runWrite(fileStore, path, () => {
        // After a failed move the temporary file can be the only copy, so it must not be truncated.
        recover();
        fileStore.writeFile(temporaryPath, text);
        fileStore.moveFile(temporaryPath, path);
      }),
    delete: () =>
      runWrite(fileStore, path, () => {
        fileStore.deleteFile(path);
        fileStore.deleteFile(temporaryPath);
      }),
  };
}
