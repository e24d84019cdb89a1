import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared } from '../actions';

export interface PreferencesState {
  /** Null until the caregiver has answered the offer of completion alerts. */
  areAlertsEnabled: boolean | null;
}

const initialState: PreferencesState = { areAlertsEnabled: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    alertsToggled(state, { payload }: PayloadAction<boolean>) {
      state.areAlertsEnabled = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(localDataCleared, () => initialState),
});

export const { alertsToggled } = preferencesSlice.actions;
