import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { connectionSlice } from './slices/connection.js';
import { draftsSlice } from './slices/drafts.js';
import { preferencesSlice } from './slices/preferences.js';
import { projectSelectionSlice } from './slices/projectSelection.js';
import { queriesSlice } from './slices/queries.js';
import { queueSlice } from './slices/queue.js';

/** Replaces all per-user state with the payload. Slices that it omits return to their initial state. */
export const replaceUserState = createAction('replaceUserState');

const combinedReducer = combineSlices(
  connectionSlice,
  draftsSlice,
  preferencesSlice,
  projectSelectionSlice,
  queriesSlice,
  queueSlice,
);

function reduceRootState(state, action) {
  if (!replaceUserState.match(action)) return combinedReducer(state, action);
  const { connection, preferences } = state;
  return combinedReducer({ connection, preferences, ...action.payload }, action);
}

export function createAppStore() {
  return configureStore({
    reducer: reduceRootState,
    // Both checks walk every loaded document on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
