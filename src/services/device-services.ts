import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';

import { createDeviceAudio } from './audio';
import { createDeviceBackupService } from './backup-config';
import { createDeviceDocuments } from './documents';
import { createDeviceExports } from './exports';
import { createFileStore } from './file-store';
import { createNetwork } from './network';
import { PdfPreview } from './PdfPreview';
import { createDeviceSecretStore } from './secret-store';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    createId: randomUUID,
    fileStore: createFileStore(),
    secretStore: createDeviceSecretStore(),
    network: createNetwork(),
    audio: createDeviceAudio(),
    documents: createDeviceDocuments(),
    exporter: createDeviceExports(),
    PdfPreview,
    backup: createDeviceBackupService(),
    SheetTextInput: BottomSheetTextInput,
  };
}
