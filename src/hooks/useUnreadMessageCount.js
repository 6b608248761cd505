import { sumUnreadCounts } from '../../domain/conversations.js';
import { useUnreadCounts } from './useUnreadCounts.js';

export function useUnreadMessageCount() {
  return sumUnreadCounts(useUnreadCounts());
}
