import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Returns a function that presses Android's back button. Call this before rendering. */
export function installFakeBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  // As on Android, listeners run from the newest until one returns true.
  return function pressBackButton() {
    return act(async () => [...listeners].reverse().some((listener) => listener()));
  };
}
