import type { FileStore } from '@/src/storage/file-store';

/** `rename` is the second half of a move, after the destination was deleted. */
type FileOperation = 'list' | 'read' | 'write' | 'move' | 'rename' | 'delete';
type FileFault = (operation: FileOperation, path: string) => boolean;

export interface MemoryFileStore extends FileStore {
  /** Fails the operations that `fault` accepts. A failed write leaves a truncated file. */
  setFault(fault: FileFault | undefined): void;
  setDiskFull(isFull: boolean): void;
}

/** Has the non-atomic write and move of the device's file system. */
export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, { text: string; fingerprint: string }>();
  let writeCount = 0;
  let fault: FileFault | undefined;
  let isDiskFull = false;

  function applyFault(operation: FileOperation, path: string): void {
    if (fault?.(operation, path) || (isDiskFull && operation === 'write')) {
      throw new Error(`Injected ${operation} failure for ${path}`);
    }
  }

  function storeText(path: string, text: string): void {
    writeCount += 1;
    files.set(path, { text, fingerprint: String(writeCount) });
  }

  return {
    listFileNames(directory) {
      applyFault('list', directory);
      const prefix = `${directory}/`;
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
    readFile(path) {
      applyFault('read', path);
      return files.get(path)?.text;
    },
    writeFile(path, text) {
      storeText(path, text.slice(0, text.length / 2));
      applyFault('write', path);
      storeText(path, text);
    },
    moveFile(sourcePath, destinationPath) {
      const file = files.get(sourcePath);
      if (!file) throw new Error(`Source file ${sourcePath} does not exist`);
      applyFault('move', destinationPath);
      files.delete(destinationPath);
      applyFault('rename', destinationPath);
      files.delete(sourcePath);
      files.set(destinationPath, file);
    },
    deleteFile(path) {
      applyFault('delete', path);
      files.delete(path);
    },
    getFingerprint: (path) => files.get(path)?.fingerprint,
    isDiskFull: () => isDiskFull,
    setFault(nextFault) {
      fault = nextFault;
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
