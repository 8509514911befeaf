import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { registerApp } from '@/src/register-app';
import { createDeviceAudio } from '@/src/services/audio';
import { createNetwork } from '@/src/services/network';
import type { Services } from '@/src/services/services';

import { createDevBackupService } from '../test-login/backup-service';
import { TestAccountChooser } from '../test-login/TestAccountChooser';
import { openBrowserFileStore } from './file-store';
import { createBrowserSecretStore } from './secret-store';

export async function registerBrowserApp(): Promise<void> {
  const services: Services = {
    createId: randomUUID,
    fileStore: await openBrowserFileStore(),
    secretStore: createBrowserSecretStore(),
    network: createNetwork(),
    audio: createDeviceAudio(),
    backup: createDevBackupService(location.hostname),
    SheetTextInput: TextInput,
  };
  registerApp(services, <TestAccountChooser />);
}
