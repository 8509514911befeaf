import { withTimeout } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { PAPER_SIZES, type PaperSize } from '@/src/engraving/paper';

const PRINT_TIMEOUT_MS = 60_000;
/** The receiving app can still be reading a file after the share sheet has closed. */
const RETENTION_MS = 60 * 60 * 1000;

export interface ExportedFile {
  uri: string;
  name: string;
}

/** `anchor` is the rectangle in the window at which an iPad's popover points. */
export type ShareOptions = Pick<SharingOptions, 'mimeType' | 'anchor'>;

/** Each file gets its own URI. A share sheet shows the name of the file and has no other title. */
export interface ExportService {
  /** Rejects when printing fails or takes more than a minute. */
  createPdf: (name: string, html: string, paperSize: PaperSize) => Promise<ExportedFile>;
  createFile: (name: string, data: string | Uint8Array) => ExportedFile;
  /** Resolves when the share sheet closes, also when the user cancels. */
  shareFile: (file: ExportedFile, options: ShareOptions) => Promise<void>;
}

export function createDeviceExports(): ExportService {
  const rootDirectory = new Directory(Paths.cache, 'exports');
  let exportCount = 0;

  /** The preview reloads only when its URI changes, so each export has a new directory. */
  function prepareOutputFile(name: string): File {
    deleteExpiredExports(rootDirectory);
    exportCount += 1;
    const outputDirectory = new Directory(rootDirectory, `${Date.now()}-${exportCount}`);
    outputDirectory.create({ intermediates: true, idempotent: true });
    return new File(outputDirectory, name);
  }

  async function printPdf(name: string, html: string, paperSize: PaperSize): Promise<ExportedFile> {
    const outputFile = prepareOutputFile(name);
    const margins = { top: 0, right: 0, bottom: 0, left: 0 };
    const { uri } = await printToFileAsync({ html, margins, ...PAPER_SIZES[paperSize] });
    new File(uri).moveSync(outputFile);
    return { uri: outputFile.uri, name };
  }

  return {
    createPdf: (name, html, paperSize) =>
      withTimeout(() => printPdf(name, html, paperSize), PRINT_TIMEOUT_MS),
    createFile(name, data) {
      const outputFile = prepareOutputFile(name);
      outputFile.write(data);
      return { uri: outputFile.uri, name };
    },
    shareFile: (file, options) => shareAsync(file.uri, options),
  };
}

/** The name of each directory in `rootDirectory` starts with the time of its export. */
function deleteExpiredExports(rootDirectory: Directory): void {
  if (!rootDirectory.exists) return;
  for (const entry of rootDirectory.list()) {
    if (Math.abs(Date.now() - parseInt(entry.name, 10)) > RETENTION_MS) entry.delete();
  }
}
