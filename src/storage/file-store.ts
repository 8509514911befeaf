/**
 * Text files in the app's private directory, addressed by relative paths. Every operation is
 * synchronous, so a save can complete before the app is suspended. A failed operation throws.
 */
export interface FileStore {
  /** Returns an empty list for a missing `directory`. */
  listFileNames(directory: string): string[];
  /** Returns undefined for a missing file. */
  readFile(path: string): string | undefined;
  /** Creates the parent directory. Not atomic: a failure can leave a truncated file. */
  writeFile(path: string, text: string): void;
  /** Not atomic: deletes the destination, then renames the source. */
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Does nothing for a missing file. */
  deleteFile(path: string): void;
  /** Returns a value that changes when the file is written, or undefined for a missing file. */
  getFingerprint(path: string): string | undefined;
  /** Tells whether a failed write is explained by a lack of space. */
  isDiskFull(): boolean;
}
