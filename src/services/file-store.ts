import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/src/storage/file-store';

/** File systems refuse writes before their reported free space reaches zero. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** Neither platform has an error code for a full disk, so call this after a write has failed. */
export function isDiskFull(): boolean {
  // iOS reports null when it cannot determine the free space.
  const freeBytes: number | null = Paths.availableDiskSpace;
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES;
}

export function createFileStore(): FileStore {
  const rootDirectory = Paths.document;
  // A move changes the `uri` of its File object, so none is reused.
  const openFile = (path: string): File => new File(rootDirectory, path);

  return {
    listFileNames(path) {
      const directory = new Directory(rootDirectory, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readFile(path) {
      const file = openFile(path);
      return file.exists ? file.textSync() : undefined;
    },
    writeFile(path, text) {
      const file = openFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(text);
    },
    moveFile(sourcePath, destinationPath) {
      openFile(sourcePath).moveSync(openFile(destinationPath), { overwrite: true });
    },
    deleteFile(path) {
      const file = openFile(path);
      if (file.exists) file.delete();
    },
    getFingerprint(path) {
      const file = openFile(path);
      return file.exists ? `${file.size}:${file.lastModified}` : undefined;
    },
    isDiskFull,
  };
}
