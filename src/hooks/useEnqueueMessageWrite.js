import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { enqueueWrite } from '../store/slices/queue.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

/** Returns `enqueueMessageWrite(buildEntry, options)`, for a builder of store/messageEntries.js. */
export function useEnqueueMessageWrite() {
  const dispatch = useDispatch();
  const { database, clock } = useServices();
  const { userId } = useSession();

  return useCallback(
    (buildEntry, options) => {
      const origin = { id: database.generateId(), userId, time: clock.getCurrentTime().getTime() };
      dispatch(enqueueWrite(buildEntry(origin, options)));
    },
    [clock, database, dispatch, userId],
  );
}
