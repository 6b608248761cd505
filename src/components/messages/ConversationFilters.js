import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount.js';
import FilterChips from '../common/FilterChips.js';

/** `value` is a filter of groupConversations. */
export default function ConversationFilters({ projects, value, onChange }) {
  const unreadMessageCount = useUnreadMessageCount();
  const options = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: 'Unread', count: unreadMessageCount || undefined },
    { value: 'direct', label: 'Direct' },
    ...(projects.length > 1 ? projects.map(({ id, name }) => ({ value: id, label: name })) : []),
  ];
  return <FilterChips label="Conversations" options={options} value={value} onChange={onChange} />;
}
