import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { DarkTheme, ThemeProvider } from 'expo-router/react-navigation';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { STACK_OPTIONS } from '@/src/components/stack-options';
import { AppProviders } from '@/src/context/app-providers';
import { fontAssets } from '@/src/theme';

export { ErrorScreen as ErrorBoundary } from '@/src/components/ErrorScreen';

/** Keeps the Library under a screen that a link or a file opened. */
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app runs on the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <AppProviders>
        <Stack screenOptions={STACK_OPTIONS} />
      </AppProviders>
    </ThemeProvider>
  );
}
