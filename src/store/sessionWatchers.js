import { createProfile } from '../services/profile.js';
import { getQueryKey } from '../services/queries/descriptors.js';
import { buildOwnMembershipsQuery, buildProfileQuery } from '../services/queries/projects.js';
import { observeState } from './observeState.js';
import { selectDrafts, setDraft } from './slices/drafts.js';
import { selectProjectSelection, setKnownProjectIds } from './slices/projectSelection.js';
import { selectQueries } from './slices/queries.js';

function watchServerResults({ store, queryManager }, descriptor, onDocuments) {
  const queryKey = getQueryKey(descriptor);
  const stopObserving = observeState(
    store,
    (state) => selectQueries(state)[queryKey],
    (query) => query?.isLive && onDocuments(query.documents),
  );
  queryManager.retainQuery(descriptor);
  return stopObserving;
}

/** Removes a project's cache and drafts from the device once the user is no longer its member. */
export function watchMemberships({ store, queryManager, cache, userId }) {
  return watchServerResults(
    { store, queryManager },
    buildOwnMembershipsQuery(userId),
    (memberships) => {
      const projectIds = memberships.map(({ projectId }) => projectId);
      const { knownProjectIds } = selectProjectSelection(store.getState());
      const removedProjectIds = knownProjectIds.filter(
        (projectId) => !projectIds.includes(projectId),
      );
      store.dispatch(setKnownProjectIds(projectIds));
      if (removedProjectIds.length === 0) return;

      const isRemovedKey = (key) => removedProjectIds.some((projectId) => key.includes(projectId));
      cache.removeResults(isRemovedKey);
      Object.keys(selectDrafts(store.getState()))
        .filter(isRemovedKey)
        .forEach((draftKey) => store.dispatch(setDraft({ draftKey, value: null })));
    },
  );
}

/** Creates the profile when the server has none, which also completes an interrupted sign-up. */
export function watchProfile({ services, store, queryManager, userId }) {
  let hasHandledResult = false;
  return watchServerResults({ store, queryManager }, buildProfileQuery(userId), ([profile]) => {
    // A profile that disappears later belongs to an account that is being deleted.
    if (!profile && !hasHandledResult) {
      createProfile(services).catch((error) =>
        console.warn(`Profile creation failed: ${error.message}`),
      );
    }
    hasHandledResult = true;
  });
}
