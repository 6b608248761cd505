import { getReactNativePersistence } from 'firebase/auth';

// Separate from firebase.js, which also loads in Node, where this export does not exist.
export function createNativeAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}
