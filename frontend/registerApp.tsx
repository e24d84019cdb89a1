import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { AppProviders } from './components/features/app-shell/AppProviders';
import { fontAssets } from './constants/typography';
import { createHttpClient } from './services/api/httpClient';
import { configureAudioSession } from './services/device/feedback';
import type { DeviceAdapters } from './services/device/types';
import { createAppStore, type AppStore } from './store/createAppStore';

interface AppOptions {
  apiUrl: string;
  adapters: DeviceAdapters;
}

const routeContext = require.context('./app');

/** Starts the app with an entry point's adapters. The splash screen stays until fonts and stored state are loaded. */
export function registerApp({ apiUrl, adapters }: AppOptions): void {
  void SplashScreen.preventAutoHideAsync();
  void configureAudioSession();
  const startup = Promise.all([
    createAppStore(adapters, createHttpClient(apiUrl)),
    loadFonts({ ...fontAssets, ...Ionicons.font }),
  ]);

  function App(): ReactNode {
    const [store, setStore] = useState<AppStore | null>(null);

    useEffect(() => {
      if (store) SplashScreen.hide();
      else void startup.then(([loadedStore]) => setStore(loadedStore));
    }, [store]);

    if (!store) return null;
    return (
      <AppProviders store={store} adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
