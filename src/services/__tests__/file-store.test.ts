import { File, Paths } from 'expo-file-system';

import { createFileStore } from '../file-store';

const fileStore = createFileStore();

afterEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
});

test('a write creates the file and its directory under the document directory', () => {
  fileStore.writeFile('charts/a.json', 'Baião 🥁');
  expect(new File(Paths.document, 'charts', 'a.json').exists).toBe(true);
  expect(fileStore.readFile('charts/a.json')).toBe('Baião 🥁');
});

test('a file that was truncated inside a character is readable', () => {
  const truncatedBytes = new TextEncoder().encode('Baiã').slice(0, -1);
  new File(Paths.document, 'a.json.tmp').write(truncatedBytes);
  jest.spyOn(File.prototype, 'textSync').mockImplementationOnce(() => {
    throw new Error('Unknown text encoding');
  });
  expect(fileStore.readFile('a.json.tmp')).toBe('Bai\uFFFD');
});

test('a missing path is not an error', () => {
  fileStore.deleteFile('charts/a.json');
  expect(fileStore.readFile('charts/a.json')).toBeUndefined();
  expect(fileStore.getFingerprint('charts/a.json')).toBeUndefined();
  expect(fileStore.listFileNames('charts')).toEqual([]);
});

test('a move replaces the destination synchronously', () => {
  const move = jest.spyOn(File.prototype, 'move');
  fileStore.writeFile('charts/a.json', 'old');
  fileStore.writeFile('charts/a.json.tmp', 'new');
  fileStore.moveFile('charts/a.json.tmp', 'charts/a.json');
  expect(fileStore.listFileNames('charts')).toEqual(['a.json']);
  expect(fileStore.readFile('charts/a.json')).toBe('new');
  expect(move).not.toHaveBeenCalled();
});

test('a deleted file is no longer listed', () => {
  fileStore.writeFile('charts/a.json', 'text');
  fileStore.deleteFile('charts/a.json');
  expect(fileStore.listFileNames('charts')).toEqual([]);
});

test('the fingerprint changes with a write of the same size', () => {
  fileStore.writeFile('a.json', 'old');
  const initialFingerprint = fileStore.getFingerprint('a.json');
  expect(fileStore.getFingerprint('a.json')).toBe(initialFingerprint);
  fileStore.writeFile('a.json', 'new');
  expect(fileStore.getFingerprint('a.json')).not.toBe(initialFingerprint);
});

test.each([
  [4096, true],
  [500_000_000, false],
  [null, false],
])('with %s free bytes isDiskFull is %s', (freeBytes, expected) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(freeBytes as number);
  expect(fileStore.isDiskFull()).toBe(expected);
});
