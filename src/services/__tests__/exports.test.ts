import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceExports } from '../exports';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTE_MS = 60_000;

function openPrinterOutput() {
  return new File(Paths.cache, 'printer-output.pdf');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = openPrinterOutput();
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterEach(() => jest.useRealTimers());

describe('device exports', () => {
  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ] as const)('prints %s as %d by %d points without margins', async (paperSize, width, height) => {
    await createDeviceExports().createPdf('Funk.pdf', 'pages', paperSize);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: 'pages',
      width,
      height,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
    });
  });

  it('moves the printed file to the given name', async () => {
    const { uri } = await createDeviceExports().createPdf('R&B #1.pdf', 'pages', 'a4');

    expect(uri).toMatch(/^file:.*\/R&B%20%231\.pdf$/);
    expect(new File(uri).textSync()).toBe('PDF of pages');
    expect(openPrinterOutput().exists).toBe(false);
  });

  it('gives two exports with one name different URIs', async () => {
    const exporter = createDeviceExports();
    const first = await exporter.createPdf('Funk.pdf', 'A4 pages', 'a4');
    const second = await exporter.createPdf('Funk.pdf', 'Letter pages', 'letter');

    expect(second.uri).not.toBe(first.uri);
  });

  it('rejects when printing has not finished after a minute', async () => {
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
    const assertion = expect(
      createDeviceExports().createPdf('Funk.pdf', 'pages', 'a4'),
    ).rejects.toMatchObject({ message: 'The operation was timed out' });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await assertion;
  });

  it('writes bytes unchanged', () => {
    const { uri } = createDeviceExports().createFile('Funk.mid', Uint8Array.of(0, 128, 255));

    expect([...new File(uri).bytesSync()]).toEqual([0, 128, 255]);
  });

  it('deletes exports of earlier launches once they are an hour old', () => {
    const oldFile = createDeviceExports().createFile('Old.mid', 'old');
    jest.advanceTimersByTime(40 * MINUTE_MS);
    const recentFile = createDeviceExports().createFile('Recent.mid', 'recent');
    jest.advanceTimersByTime(40 * MINUTE_MS);

    createDeviceExports().createFile('New.mid', 'new');

    expect(new File(oldFile.uri).exists).toBe(false);
    expect(new File(recentFile.uri).exists).toBe(true);
  });

  it('shares the file with its MIME type and the popover anchor', async () => {
    const exporter = createDeviceExports();
    const file = await exporter.createPdf('Funk.pdf', 'pages', 'a4');
    const options = { mimeType: 'application/pdf', anchor: { x: 1, y: 2, width: 3, height: 4 } };

    await exporter.shareFile(file, options);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, options);
  });
});
