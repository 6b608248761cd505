import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // authenticatedUserId stays null until Auth restores the sign-in, which can take a minute.
  initialState: { isOnline: true, authenticatedUserId: null },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setAuthenticatedUserId(state, { payload }) {
      state.authenticatedUserId = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectCanSendAs: (state, userId) => state.isOnline && state.authenticatedUserId === userId,
  },
});

export const { setIsOnline, setAuthenticatedUserId } = connectionSlice.actions;
export const { selectIsOnline, selectCanSendAs } = connectionSlice.selectors;
