import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createNativeAdapters } from '@/services/device/nativeAdapters';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserAdapters } from './browser/browserAdapters';
import { preserveModalRoles } from './browser/browserModals';
import { addBrowserStyles } from './browser/browserStyles';

const API_PORT = 8000;

if (Platform.OS === 'web') {
  addBrowserStyles();
  preserveModalRoles();
  registerApp({
    apiUrl: window.pictostepApiUrl ?? `http://${window.location.hostname}:${API_PORT}`,
    adapters: createBrowserAdapters(),
  });
} else {
  // The server runs on the computer that serves the bundle.
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  registerApp({ apiUrl: `http://${host}:${API_PORT}`, adapters: createNativeAdapters() });
}
