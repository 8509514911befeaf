import Constants from 'expo-constants';

import type { BackupService } from '@/src/services/backup-config';

import { testSignIn } from './test-sign-in';

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8787';

/** The development server runs beside Metro. On a phone, `localhost` would be the phone itself. */
export function createDevBackupService(hostname = getMetroHostname()): BackupService {
  return { serverUrl: `http://${hostname}:${SERVER_PORT}`, googleSignIn: testSignIn };
}

function getMetroHostname(): string {
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}
