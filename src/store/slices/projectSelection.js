import { createSlice } from '@reduxjs/toolkit';

export const projectSelectionSlice = createSlice({
  name: 'projectSelection',
  // knownProjectIds are the projects whose data this device may hold.
  initialState: { selectedProjectId: null, knownProjectIds: [] },
  reducers: {
    setSelectedProjectId(state, { payload }) {
      state.selectedProjectId = payload;
    },
    setKnownProjectIds(state, { payload }) {
      state.knownProjectIds = payload;
    },
  },
  selectors: {
    selectProjectSelection: (state) => state,
    selectSelectedProjectId: (state) => state.selectedProjectId,
  },
});

export const { setSelectedProjectId, setKnownProjectIds } = projectSelectionSlice.actions;
export const { selectProjectSelection, selectSelectedProjectId } = projectSelectionSlice.selectors;
