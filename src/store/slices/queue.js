import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * Maps an id to a queued write:
 * `{ id, queueName, projectId, collectionPath, recordId, operation, fields, record, sequence, status }`.
 * `record` is the whole document as it stands after the write. `status` is `pending`, then either
 * `committed` (until a snapshot shows the write) or `rejected` (until the user retries or discards).
 */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: {},
  reducers: {
    enqueueWrite(state, { payload: entry }) {
      const lastSequence = Math.max(0, ...Object.values(state).map(({ sequence }) => sequence));
      state[entry.id] = {
        ...entry,
        sequence: Math.max(entry.queuedAt, lastSequence + 1),
        status: 'pending',
      };
    },
    commitWrite(state, { payload: { id, version = 0 } }) {
      if (state[id]) Object.assign(state[id], { status: 'committed', version });
    },
    rejectWrite(state, { payload: { id, error } }) {
      if (state[id]) Object.assign(state[id], { status: 'rejected', error });
    },
    retryWrite(state, { payload: id }) {
      if (state[id]) Object.assign(state[id], { status: 'pending', error: null });
    },
    removeWrite(state, { payload: id }) {
      delete state[id];
    },
  },
  selectors: { selectQueue: (state) => state },
});

export const { enqueueWrite, commitWrite, rejectWrite, retryWrite, removeWrite } =
  queueSlice.actions;
export const { selectQueue } = queueSlice.selectors;

export const selectQueueEntries = createSelector(selectQueue, (queue) =>
  Object.values(queue).sort((first, second) => first.sequence - second.sequence),
);

export const selectRejectedMutations = createSelector(selectQueueEntries, (entries) =>
  entries.filter(({ queueName, status }) => queueName === 'mutations' && status === 'rejected'),
);

export function selectUnsentCount(state) {
  return selectQueueEntries(state).filter(({ status }) => status !== 'committed').length;
}
