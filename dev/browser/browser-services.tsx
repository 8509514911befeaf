import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { registerApp } from '@/src/register-app';
import { createDeviceAudio } from '@/src/services/audio';
import { createNetwork } from '@/src/services/network';
import type { Services } from '@/src/services/services';

import { createDevBackupService } from '../test-login/backup-service';
import { TestAccountChooser } from '../test-login/TestAccountChooser';
import { createBrowserDocuments } from './documents';
import { createBrowserExports } from './exports';
import { openBrowserFileStore } from './file-store';
import { HtmlPreview } from './HtmlPreview';
import { emulatePhoneBehavior } from './phone-behavior';
import { createBrowserSecretStore } from './secret-store';

export async function registerBrowserApp(): Promise<void> {
  const fileStore = await openBrowserFileStore();
  const services: Services = {
    createId: randomUUID,
    fileStore,
    secretStore: createBrowserSecretStore(),
    network: createNetwork(),
    audio: createDeviceAudio(),
    documents: createBrowserDocuments(),
    exporter: createBrowserExports(fileStore),
    PdfPreview: HtmlPreview,
    // `?no-backup` previews a build without a server address.
    backup: new URLSearchParams(location.search).has('no-backup')
      ? null
      : createDevBackupService(location.hostname),
    SheetTextInput: TextInput,
  };
  emulatePhoneBehavior();
  registerApp(services, <TestAccountChooser />);
}
