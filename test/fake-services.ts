import { TextInput } from 'react-native';

import type { Services } from '@/src/services/services';

import { createIdSequence } from './chart-builders';
import { createFakeAudio } from './fake-audio';
import { createFakeDocuments } from './fake-documents';
import { createFakeExports, FakePdfPreview } from './fake-exports';
import { createFakeNetwork } from './fake-network';
import { createFakeSecretStore } from './fake-secret-store';
import { createMemoryFileStore } from './memory-file-store';

const APP_ID_NAMESPACE = 77;

export function createFakeServices() {
  return {
    createId: createIdSequence(APP_ID_NAMESPACE),
    fileStore: createMemoryFileStore(),
    secretStore: createFakeSecretStore(),
    network: createFakeNetwork(),
    audio: createFakeAudio(),
    documents: createFakeDocuments(),
    exporter: createFakeExports(),
    PdfPreview: FakePdfPreview,
    backup: null,
    SheetTextInput: TextInput,
  } satisfies Services;
}
