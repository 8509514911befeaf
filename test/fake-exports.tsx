import { View } from 'react-native';

import type { ExportedFile, ExportService, ShareOptions } from '@/src/services/exports';
import type { PdfPreviewProps } from '@/src/services/PdfPreview';

/** Keeps files in memory. The data of a PDF is the HTML that it would be printed from. */
export function createFakeExports() {
  const dataByUri = new Map<string, string | Uint8Array>();
  const sharedFiles: (ShareOptions & { name: string; data?: string | Uint8Array })[] = [];

  function createFile(name: string, data: string | Uint8Array): ExportedFile {
    const uri = `file:///exports/${dataByUri.size}`;
    dataByUri.set(uri, data);
    return { uri, name };
  }

  const service: ExportService = {
    createPdf: async (name, html) => createFile(name, html),
    createFile,
    async shareFile({ uri, name }, options) {
      sharedFiles.push({ name, data: dataByUri.get(uri), ...options });
    },
  };
  return { ...service, sharedFiles };
}

/** Tests fire `pageChange` and `error` events on the view. */
export function FakePdfPreview(_props: PdfPreviewProps) {
  return <View testID="pdf-preview" />;
}
