import StateMessage from './StateMessage.js';

/** `criterion` is the search text or the filter's label. */
export default function NoMatches({
  criterion,
  isFilter,
  clearLabel = 'Show everything',
  onClear,
}) {
  return (
    <StateMessage
      isAnnounced
      icon={isFilter ? 'funnel-outline' : 'search-outline'}
      tone="neutral"
      title="No matches"
      message={`Nothing here matches “${criterion}”.`}
      actionLabel={isFilter ? 'Clear filter' : clearLabel}
      onAction={onClear}
    />
  );
}
