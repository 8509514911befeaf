import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createDeviceDocuments } from '../documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

function writeFile(directoryName: string, fileName: string) {
  const file = new File(Paths.document, directoryName, fileName);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(BYTES);
  return file;
}

function mockPickedFile({ uri }: File) {
  const assets = [{ uri, name: 'Groove.mid', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

afterEach(() => jest.restoreAllMocks());

it('reads a picked file in place, under its display name', async () => {
  mockPickedFile(writeFile('picked', '42'));
  const document = await createDeviceDocuments().pickDocument();
  expect(document).toEqual({ name: 'Groove.mid', bytes: BYTES });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});

it('resolves null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceDocuments().pickDocument()).toBeNull();
});

it('refuses a file over 20 MB without reading it', async () => {
  mockPickedFile(writeFile('picked', 'video'));
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(20 * 1024 * 1024 + 1);
  const readBytes = jest.spyOn(File.prototype, 'bytes');
  await expect(createDeviceDocuments().pickDocument()).rejects.toThrow('The limit is 20 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it('removes the copy that iOS put in the Inbox', async () => {
  const file = writeFile('Inbox', 'Song.flamacue');
  const document = await createDeviceDocuments().openDocument(file.uri);
  expect(document).toEqual({ name: 'Song.flamacue', bytes: BYTES });
  expect(file.exists).toBe(false);
});

it('leaves an opened file outside the Inbox in place', async () => {
  const file = writeFile('shared', 'Song.flamacue');
  await createDeviceDocuments().openDocument(file.uri);
  expect(file.exists).toBe(true);
});
