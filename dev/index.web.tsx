// Installs the loader for the dynamic import below.
import 'expo';
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

async function startBrowserPreview(): Promise<void> {
  const canvasKitUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => canvasKitUri });

  // Skia binds CanvasKit at import, so the app is imported only now.
  const { registerBrowserApp } = await import('./browser/browser-services');
  await registerBrowserApp();
}

void startBrowserPreview();
