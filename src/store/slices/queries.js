import { createSlice } from '@reduxjs/toolkit';

/** Maps a query key to `{ descriptor, documents, receivedAt, isCacheRead, isLive, isUnreachable, errorCode }`. */
export const queriesSlice = createSlice({
  name: 'queries',
  initialState: {},
  reducers: {
    openQuery(state, { payload: { queryKey, descriptor } }) {
      state[queryKey] = { descriptor };
    },
    updateQuery(state, { payload: { queryKey, ...fields } }) {
      if (state[queryKey]) Object.assign(state[queryKey], fields);
    },
    restoreCachedResult(state, { payload: { queryKey, ...fields } }) {
      const query = state[queryKey];
      if (query && !query.documents && !query.errorCode) {
        Object.assign(query, fields, { isCacheRead: true });
      }
    },
    closeQuery(state, { payload: queryKey }) {
      delete state[queryKey];
    },
  },
  selectors: {
    selectQueries: (state) => state,
    selectLastReceivedAt: (state) =>
      Math.max(0, ...Object.values(state).map((query) => query.receivedAt ?? 0)),
  },
});

export const { openQuery, updateQuery, restoreCachedResult, closeQuery } = queriesSlice.actions;
export const { selectQueries, selectLastReceivedAt } = queriesSlice.selectors;
