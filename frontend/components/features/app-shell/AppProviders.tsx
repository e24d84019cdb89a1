import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { DeviceAdapters } from '@/services/device/types';
import type { AppStore } from '@/store/createAppStore';

interface AppProvidersProps {
  store: AppStore;
  adapters: DeviceAdapters;
  children: ReactNode;
}

export function AppProviders({ store, adapters, children }: AppProvidersProps): ReactNode {
  return (
    <StoreProvider store={store}>
      <AdaptersContext value={adapters}>
        <GestureHandlerRootView>
          <KeyboardProvider preload={false}>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </AdaptersContext>
    </StoreProvider>
  );
}
