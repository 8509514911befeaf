import type { DocumentService, OpenedDocument } from '@/src/services/documents';

export interface FakeDocuments extends DocumentService {
  /** What the picker returns. Null stands for a cancelled picker. */
  pickedDocument: OpenedDocument | null;
  documentsByUri: Map<string, OpenedDocument>;
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    pickedDocument: null,
    documentsByUri: new Map(),
    pickDocument: async () => documents.pickedDocument,
    async openDocument(uri) {
      const document = documents.documentsByUri.get(uri);
      if (!document) throw new Error(`No document at ${uri}`);
      return document;
    },
  };
  return documents;
}
