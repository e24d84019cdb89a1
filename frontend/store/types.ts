import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { ApiTransport } from '@/services/api/baseApi';
import type { DeviceAdapters } from '@/services/device/types';
import type { SyncEngine } from '@/services/sync/SyncEngine';

import type { RootState } from './rootReducer';

export type { RootState };

/** The thunk extra argument. */
export interface StoreServices extends ApiTransport {
  adapters: DeviceAdapters;
  httpClient: AxiosInstance;
  /** Null while the phone has no token. */
  syncEngine: SyncEngine | null;
  pendingPhotoDownloads: Map<string, Promise<string | null>>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
