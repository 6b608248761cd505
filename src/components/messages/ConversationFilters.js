import { sumUnreadCounts } from '../../../domain/conversations.js';
import { truncateText } from '../../../domain/text.js';
import { useUnreadCounts } from '../../hooks/useUnreadCounts.js';
import FilterChips from '../common/FilterChips.js';

const MAX_PROJECT_LABEL_LENGTH = 24;

function buildProjectOption({ id, name }) {
  return { value: id, label: truncateText(name, MAX_PROJECT_LABEL_LENGTH) };
}

/** `value` is a filter of groupConversations. */
export default function ConversationFilters({ projects, value, onChange }) {
  const unreadCounts = useUnreadCounts();
  const directCounts = unreadCounts.filter(({ projectId }) => !projectId);
  const options = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: 'Unread', count: sumUnreadCounts(unreadCounts) || undefined },
    { value: 'direct', label: 'Direct', count: sumUnreadCounts(directCounts) || undefined },
    ...(projects.length > 1 ? projects.map(buildProjectOption) : []),
  ];
  return <FilterChips label="Conversations" options={options} value={value} onChange={onChange} />;
}
