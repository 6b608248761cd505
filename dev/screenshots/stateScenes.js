import { EMPTY_PROJECT_USER } from '../demo/users.js';

/** Returns a screen's loading, error, offline and empty scenes. `collectionName` is its main query's. */
export function listStateScenes({ name, path, collectionName, hasEmptyState = true }) {
  const scenes = [
    { name: `${name}-loading`, fault: { collectionName, state: 'loading' } },
    { name: `${name}-error`, fault: { collectionName, state: 'error' } },
    { name: `${name}-offline`, isOffline: true },
    ...(hasEmptyState ? [{ name: `${name}-empty`, user: EMPTY_PROJECT_USER }] : []),
  ];
  return scenes.map((scene) => ({ ...scene, path, isPhoneOnly: true }));
}
