import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { persistStore } from 'redux-persist';

import { api } from '@/services/api/generated';
import type { DeviceAdapters } from '@/services/device/types';

import { addListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import { sendRequest } from './thunks/requests';
import { restoreSession } from './thunks/session';
import { restartSyncEngine } from './thunks/syncEngine';
import type { AppDispatch, RootState, StoreServices } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Resolves once the stored state is read and syncing has started. */
export async function createAppStore(adapters: DeviceAdapters, httpClient: AxiosInstance): Promise<AppStore> {
  const services: StoreServices = {
    adapters,
    httpClient,
    syncEngine: null,
    pendingPhotoDownloads: new Map(),
    sendRequest: (request, endpointName) => store.dispatch(sendRequest(request, endpointName)),
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra: services });
  const store: AppStore = configureStore({
    reducer: createRootReducer(adapters.secureStorage),
    devTools: __DEV__,
    middleware: (getDefaultMiddleware) =>
      // redux-persist's actions and photo uploads carry functions and FormData.
      getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  store.dispatch(restoreSession());
  addListeners(listenerMiddleware.startListening);
  store.dispatch(restartSyncEngine());
  return store;
}
