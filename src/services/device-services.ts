import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';

import { createDeviceAudio } from './audio';
import { createDeviceBackupService } from './backup-config';
import { createFileStore } from './file-store';
import { createNetwork } from './network';
import { createDeviceSecretStore } from './secret-store';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    createId: randomUUID,
    fileStore: createFileStore(),
    secretStore: createDeviceSecretStore(),
    network: createNetwork(),
    audio: createDeviceAudio(),
    backup: createDeviceBackupService(),
    SheetTextInput: BottomSheetTextInput,
  };
}
