import { createSlice } from '@reduxjs/toolkit';

/** Settings of the device. They outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    appearance: 'system',
    lastSignedInUserId: null,
    pushPermission: null,
    isPushPromptDismissed: false,
  },
  reducers: {
    updatePreferences: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreferences: (state) => state,
    selectAppearance: (state) => state.appearance,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences, selectAppearance } = preferencesSlice.selectors;
