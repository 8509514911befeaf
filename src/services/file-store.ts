import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/src/storage/file-store';

/** File systems refuse writes before their reported free space reaches zero. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** Neither platform has an error code for a full disk, so call this after a write has failed. */
function isDiskFull(): boolean {
  // iOS reports null when it cannot determine the free space.
  const freeBytes: number | null = Paths.availableDiskSpace;
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES;
}

export function createFileStore(): FileStore {
  const rootUri = Paths.document.uri;
  // A move changes the `uri` of its File object, so none is reused.
  const openFile = (path: string): File => new File(rootUri, path);

  return {
    listFileNames(path) {
      const directory = new Directory(rootUri, path);
      // `list` would construct a native object for each file.
      return (directory.exists && directory.info().files) || [];
    },
    readFile(path) {
      const file = openFile(path);
      return file.exists ? readText(file) : undefined;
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
      const { exists, size, modificationTime } = openFile(path).info();
      return exists ? `${size}:${modificationTime}` : undefined;
    },
    isDiskFull,
  };
}

/** On iOS `textSync` throws on invalid UTF-8, as in a file that was truncated inside a character. */
function readText(file: File): string {
  try {
    return file.textSync();
  } catch {
    return new TextDecoder().decode(file.bytesSync());
  }
}
