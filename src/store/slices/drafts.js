import { createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    setDraft(state, { payload: { draftKey, value } }) {
      if (value === null || value === '') {
        delete state[draftKey];
      } else {
        state[draftKey] = value;
      }
    },
  },
  selectors: {
    selectDrafts: (state) => state,
    selectDraft: (state, draftKey) => state[draftKey] ?? null,
  },
});

export const { setDraft } = draftsSlice.actions;
export const { selectDrafts, selectDraft } = draftsSlice.selectors;
