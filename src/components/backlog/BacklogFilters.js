import { countItems, OPEN_ITEM_STATUSES } from '../../../domain/records/backlogItem.js';
import { BACKLOG_FILTER_DETAILS } from '../../config/backlog.js';
import { listOptions } from '../../utils/options.js';
import FilterChips from '../common/FilterChips.js';

// The summary counts items by status only, so the other filters show no count.
const STATUSES_BY_FILTER = {
  open: OPEN_ITEM_STATUSES,
  todo: ['todo'],
  doing: ['doing'],
  done: ['done'],
};

export default function BacklogFilters({ summary, value, onChange }) {
  const options = listOptions(BACKLOG_FILTER_DETAILS).map((option) => {
    const statuses = STATUSES_BY_FILTER[option.value];
    return { ...option, count: summary && statuses && countItems(summary, statuses) };
  });
  return <FilterChips label="Filter" options={options} value={value} onChange={onChange} />;
}
