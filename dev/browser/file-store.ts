import { attempt } from 'es-toolkit';
import { createStore, entries, setMany } from 'idb-keyval';

import type { FileStore } from '@/src/storage/file-store';

export const BROWSER_STORAGE = {
  databaseName: 'flamacue',
  objectStoreName: 'files',
  /** localStorage key of the changes that IndexedDB has not committed yet. */
  journalKey: 'flamacue.fileJournal',
  /** While localStorage has this key, writes fail as on a full disk. */
  diskFullKey: 'flamacue.diskFull',
};

/** A path and its file; null marks a deleted file. */
export type FileEntry = [string, { text: string; fingerprint: string } | null];

/**
 * Serves files from memory and persists them in IndexedDB. A reload can abort an IndexedDB
 * transaction, so a hidden page keeps its uncommitted changes in a journal in localStorage.
 */
export async function openBrowserFileStore(): Promise<FileStore> {
  const { databaseName, objectStoreName, journalKey, diskFullKey } = BROWSER_STORAGE;
  const database = createStore(databaseName, objectStoreName);
  const journal = new Map(JSON.parse(localStorage.getItem(journalKey) ?? '[]') as FileEntry[]);
  const files = new Map([...((await entries(database)) as FileEntry[]), ...journal]);
  const queuedChanges = new Map(journal);

  function saveJournal(): void {
    localStorage.removeItem(journalKey);
    if (!document.hidden) return;
    // A bulk restore exceeds the localStorage quota, and then relies on IndexedDB alone.
    attempt(() => localStorage.setItem(journalKey, JSON.stringify([...journal])));
  }

  async function persistChanges(): Promise<void> {
    const changes = [...queuedChanges];
    queuedChanges.clear();
    saveJournal();
    await setMany(changes, database);
    for (const [path, file] of changes) if (journal.get(path) === file) journal.delete(path);
    saveJournal();
  }

  function setFile(...[path, file]: FileEntry): void {
    if (queuedChanges.size === 0) queueMicrotask(persistChanges);
    for (const map of [files, journal, queuedChanges]) map.set(path, file);
  }

  function isDiskFull(): boolean {
    return localStorage.getItem(diskFullKey) !== null;
  }

  document.addEventListener('visibilitychange', saveJournal);
  void persistChanges();

  return {
    listFileNames: (directory) =>
      [...files]
        .filter(([path, file]) => file && path.startsWith(`${directory}/`))
        .map(([path]) => path.slice(directory.length + 1)),
    readFile: (path) => files.get(path)?.text,
    writeFile(path, text) {
      if (isDiskFull()) throw new Error(`No space left to write ${path}`);
      setFile(path, { text, fingerprint: `${text.length}:${Date.now()}` });
    },
    moveFile(sourcePath, destinationPath) {
      const file = files.get(sourcePath);
      if (!file) throw new Error(`Source file ${sourcePath} does not exist`);
      setFile(destinationPath, file);
      setFile(sourcePath, null);
    },
    deleteFile: (path) => setFile(path, null),
    getFingerprint: (path) => files.get(path)?.fingerprint,
    isDiskFull,
  };
}
