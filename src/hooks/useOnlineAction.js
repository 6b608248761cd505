import { useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { AppError } from '../../domain/errors.js';
import { getErrorMessage } from '../config/errorMessages.js';
import { selectIsOnline } from '../store/slices/connection.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Returns a function that throws the `offline` error when the device has no connection. */
export function useAssertOnline() {
  const store = useStore();
  return useCallback(() => {
    if (!selectIsOnline(store.getState())) {
      throw new AppError('offline', 'operation requires a connection');
    }
  }, [store]);
}

/** Returns `callFunction(name, input, options)`, which checks the connection first. */
export function useCallFunction() {
  const { callFunction } = useServices();
  const assertOnline = useAssertOnline();
  return useCallback(
    async (name, input, options) => {
      assertOnline();
      return callFunction(name, input, options);
    },
    [assertOnline, callFunction],
  );
}

/** Returns `[runAction, isRunning]` for a button. It ignores repeat taps and shows failures as a toast. */
export function useOnlineAction(action) {
  const assertOnline = useAssertOnline();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      assertOnline();
      await action(...args);
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
