import '@expo/metro-runtime';

import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

declare const CanvasKitInit: (options: { locateFile(fileName: string): string }) => Promise<unknown>;

async function loadPreview(): Promise<void> {
  // The sign-in popup only hands its address to the window that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;
  // Skia reads this global when it is imported, so the app is required afterwards.
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: (fileName) => `/canvaskit/${fileName}` }) });
  require('./preview/startPreview').startPreview();
}

if (Platform.OS === 'web') {
  void loadPreview();
} else {
  require('./startPhoneApp').startPhoneApp();
}
