import type { AxiosAdapter } from 'axios';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createGoogleSignIn, type GoogleSignIn } from './google-sign-in';

export interface BackupService {
  serverUrl: string;
  googleSignIn: GoogleSignIn;
  /** Replaces the network transport of the API client. */
  httpAdapter?: AxiosAdapter;
}

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Returns null when the build is not configured for backup. Everything else still works. */
export function createDeviceBackupService(): BackupService | null {
  // Expo inlines a variable only where it is written out in full.
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!serverUrl || !clientId || !applicationId) return null;

  if (!httpsUrlSchema.safeParse(serverUrl).success) {
    console.error(`Backup is disabled: EXPO_PUBLIC_SERVER_URL is not an HTTPS URL: ${serverUrl}`);
    return null;
  }
  return { serverUrl, googleSignIn: createGoogleSignIn(clientId, applicationId) };
}
