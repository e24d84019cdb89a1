import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { api } from '@/services/api/generated';
import type { SecureStorage } from '@/services/device/types';

import { persistSlice } from './persistence/persistSlice';
import { completionQueueSlice, type CompletionQueueState } from './slices/completionQueueSlice';
import { credentialsSlice, type CredentialsState } from './slices/credentialsSlice';
import { formDraftsSlice, type FormDraftsState } from './slices/formDraftsSlice';
import { learnerActivitySlice, type LearnerActivityState } from './slices/learnerActivitySlice';
import { notificationsSlice, type NotificationsState } from './slices/notificationsSlice';
import { offlineSlice, type OfflineState } from './slices/offlineSlice';
import { pinLockoutSlice, type PinLockoutState } from './slices/pinLockoutSlice';
import { preferencesSlice, type PreferencesState } from './slices/preferencesSlice';
import { schedulesSlice, type SchedulesState } from './slices/schedulesSlice';
import { sessionSlice, type SessionState } from './slices/sessionSlice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  credentials: CredentialsState;
  session: SessionState;
  schedules: SchedulesState;
  completionQueue: CompletionQueueState;
  learnerActivity: LearnerActivityState;
  pinLockout: PinLockoutState;
  formDrafts: FormDraftsState;
  offline: OfflineState;
  notifications: NotificationsState;
  preferences: PreferencesState;
}

export function createRootReducer(secureStorage: SecureStorage): Reducer<RootState> {
  return combineReducers({
    api: api.reducer,
    credentials: persistSlice(credentialsSlice, secureStorage),
    session: persistSlice(sessionSlice, AsyncStorage),
    schedules: persistSlice(schedulesSlice, AsyncStorage),
    completionQueue: persistSlice(completionQueueSlice, AsyncStorage),
    learnerActivity: persistSlice(learnerActivitySlice, AsyncStorage),
    pinLockout: persistSlice(pinLockoutSlice, AsyncStorage),
    formDrafts: persistSlice(formDraftsSlice, AsyncStorage),
    offline: persistSlice(offlineSlice, AsyncStorage),
    notifications: persistSlice(notificationsSlice, AsyncStorage),
    preferences: persistSlice(preferencesSlice, AsyncStorage),
  });
}
