import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { assertInputSize } from '@/src/formats/import-limits';

export interface OpenedDocument {
  name: string | undefined;
  bytes: Uint8Array;
}

/** Both functions reject with an ImportError, before reading, when the file is too large. */
export interface DocumentService {
  /** Shows the system's file picker. Resolves null when the user cancels. */
  pickDocument: () => Promise<OpenedDocument | null>;
  /** Reads a `file://` or `content://` URI that another app handed over. */
  openDocument: (uri: string) => Promise<OpenedDocument>;
}

export function createDeviceDocuments(): DocumentService {
  return {
    async pickDocument() {
      // Any type can be picked, since Android has none for a chart file. A copy in the cache
      // would be made before the size check.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      return assets && { name: assets[0].name, bytes: await readBytes(new File(assets[0].uri)) };
    },
    async openDocument(uri) {
      const file = new File(uri);
      // A content URI ends in an id, not in a name.
      const name = uri.startsWith('file:') ? file.name : undefined;
      return { name, bytes: await readBytes(file).finally(clearInbox) };
    },
  };
}

async function readBytes(file: File): Promise<Uint8Array> {
  assertInputSize('file', file.size);
  return file.bytes();
}

/** iOS copies each opened file into the app's Inbox directory and never removes it. */
function clearInbox(): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (inbox.exists) for (const entry of inbox.list()) entry.delete();
}
