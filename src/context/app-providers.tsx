import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmProvider, OverlayHost, ToastProvider } from '@/src/components/controls';

import { ClipboardProvider } from './clipboard-context';
import { LibraryProvider } from './library-context';
import { PlayerProvider } from './player-context';
import { SettingsProvider } from './settings-context';
import { SyncProvider } from './sync-context';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SettingsProvider>
        <LibraryProvider>
          <SyncProvider>
            <PlayerProvider>
              <ClipboardProvider>
                <ToastProvider>
                  <OverlayHost>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </OverlayHost>
                </ToastProvider>
              </ClipboardProvider>
            </PlayerProvider>
          </SyncProvider>
        </LibraryProvider>
      </SettingsProvider>
    </GestureHandlerRootView>
  );
}
