import { getDocumentAsync } from 'expo-document-picker';

import { assertInputSize } from '@/src/formats/import-limits';
import type { DocumentService } from '@/src/services/documents';

/** A `data:` URI stands in for a file that another app opened. */
export function createBrowserDocuments(): DocumentService {
  return {
    async pickDocument() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0].file;
      return file ? { name: file.name, bytes: await readBytes(file) } : null;
    },
    async openDocument(uri) {
      if (!uri.startsWith('data:')) throw new Error(`Expected a data URI, received ${uri}`);
      const response = await fetch(uri);
      return { name: undefined, bytes: await readBytes(await response.blob()) };
    },
  };
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  assertInputSize('file', blob.size);
  return new Uint8Array(await blob.arrayBuffer());
}
