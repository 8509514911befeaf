import type { ExportedFile, ExportService } from '@/src/services/exports';
import type { FileStore } from '@/src/storage/file-store';

/**
 * A browser cannot print to a file, so the "PDF" is the HTML that a phone prints; printing it from
 * the browser gives the PDF. Sharing downloads the file.
 */
export function createBrowserExports(fileStore: FileStore): ExportService {
  function createFile(name: string, data: string | Uint8Array): ExportedFile {
    if (fileStore.isDiskFull()) throw new Error(`No space left to write ${name}`);
    const blob = new Blob([data.slice()], { type: 'application/octet-stream' });
    return { uri: URL.createObjectURL(blob), name };
  }

  return {
    createPdf: async (name, html) => createFile(name.replace(/\.pdf$/, '.html'), html),
    createFile,
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  };
}
