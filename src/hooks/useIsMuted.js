import { buildMutedReadMarksQuery } from '../services/queries/messages.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

export function useIsMuted(conversationId) {
  const mutedReadMarks = useLiveQuery(buildMutedReadMarksQuery(useSession().userId)).data ?? [];
  return mutedReadMarks.some(({ id }) => id === conversationId);
}
