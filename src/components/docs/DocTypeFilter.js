import { getRecordCount } from '../../../domain/summary.js';
import { DOC_TYPE_DETAILS } from '../../config/docs.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import { listOptions } from '../../utils/options.js';
import FilterChips from '../common/FilterChips.js';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...listOptions(DOC_TYPE_DETAILS).map(({ value, pluralLabel }) => ({ value, label: pluralLabel })),
];

function countDocs(summary, filter) {
  if (!summary) return undefined;
  return filter === 'all' ? getRecordCount(summary, 'docs') : (summary.docCounts?.[filter] ?? 0);
}

function countMatches({ status, data: matches }, filter) {
  if (status !== 'ready') return undefined;
  return matches.filter(({ record }) => filter === 'all' || record.type === filter).length;
}

/** Each chip counts the project's docs or, during a search, the matches of `searchResult`. */
export default function DocTypeFilter({ searchResult, value, onChange }) {
  const summary = useLiveQuery(buildSummaryQuery(useCurrentProject().id)).data;
  const options = FILTERS.map((option) => ({
    ...option,
    count:
      searchResult.query === ''
        ? countDocs(summary, option.value)
        : countMatches(searchResult, option.value),
  }));

  return <FilterChips label="Type" options={options} value={value} onChange={onChange} />;
}
