import { buildReactionEntry } from '../store/messageEntries.js';
import { playSelectionHaptic } from '../utils/haptics.js';
import { useEnqueueMessageWrite } from './useEnqueueMessageWrite.js';

/** Returns `setReaction({ message, emoji, isSelected })`, which also works offline. */
export function useSetReaction() {
  const enqueueMessageWrite = useEnqueueMessageWrite();
  return function setReaction(reaction) {
    playSelectionHaptic();
    enqueueMessageWrite(buildReactionEntry, reaction);
  };
}
