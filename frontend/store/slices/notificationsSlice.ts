import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/device/types';

import { localDataCleared } from '../actions';

export interface NotificationsState {
  /** The system permission; null until it is read. Not persisted. */
  permission: NotificationPermission | null;
  /** The IDs in the last list that this phone handled, so that a lost acknowledgement repeats no alert. */
  handledIds: string[];
}

const initialState: NotificationsState = { permission: null, handledIds: [] };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPermissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    notificationsHandled(state, { payload }: PayloadAction<string[]>) {
      state.handledIds = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(localDataCleared, (state) => {
      state.handledIds = [];
    }),
});

export const { notificationPermissionRead, notificationsHandled } = notificationsSlice.actions;
