import { getUserPrefix } from '../services/versionedStorage.js';
import { observeState } from './observeState.js';
import { selectDrafts } from './slices/drafts.js';
import { selectProjectSelection } from './slices/projectSelection.js';
import { selectQueue } from './slices/queue.js';

export async function loadUserState(versionedStorage, userId) {
  const prefix = getUserPrefix(userId);
  const [queue, drafts, projectSelection] = await Promise.all([
    versionedStorage.readRows(`${prefix}queue/`),
    versionedStorage.readRows(`${prefix}drafts/`),
    versionedStorage.readRow(`${prefix}projectSelection`),
  ]);
  return { queue, drafts, projectSelection: projectSelection ?? undefined };
}

/** Saves queue entries, drafts and the project selection as they change. Returns a stop function. */
export function startUserPersistence({ store, versionedStorage, cache, userId }) {
  const prefix = getUserPrefix(userId);

  // The cache can be fetched again and the user's text cannot, so full storage evicts the cache.
  async function saveRow(key, selectValue) {
    try {
      await versionedStorage.writeRow(key, selectValue(store.getState()));
    } catch {
      await cache.removeResults(() => true);
      const currentValue = selectValue(store.getState());
      if (currentValue !== undefined) await versionedStorage.writeRow(key, currentValue);
    }
  }

  function persistEachValue(rowPrefix, selectValues) {
    return observeState(store, selectValues, (values, previousValues) => {
      for (const key of Object.keys({ ...previousValues, ...values })) {
        if (!(key in values)) {
          versionedStorage.removeRow(rowPrefix + key);
        } else if (values[key] !== previousValues[key]) {
          saveRow(rowPrefix + key, (state) => selectValues(state)[key]);
        }
      }
    });
  }

  const stopFunctions = [
    persistEachValue(`${prefix}queue/`, selectQueue),
    persistEachValue(`${prefix}drafts/`, selectDrafts),
    observeState(store, selectProjectSelection, () =>
      saveRow(`${prefix}projectSelection`, selectProjectSelection),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
