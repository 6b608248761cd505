import { isNewEntry } from '../../../domain/inbox.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { getShortName } from '../../utils/attribution.js';
import CardList from '../common/CardList.js';
import StateMessage from '../common/StateMessage.js';
import InboxEntryRow from './InboxEntryRow.js';

const LOADING_RESULT = { status: 'loading' };

const EMPTY_STATE = (
  <StateMessage
    icon="file-tray-outline"
    title="Nothing here yet"
    message="Builds, decisions, mentions and other changes in your projects will appear here."
  />
);

export default function ActivityList({
  entriesResult,
  newSince,
  getProjectName,
  header,
  emptyState = EMPTY_STATE,
}) {
  const { userId } = useSession();
  const timeOptions = useTimeOptions();
  const entries = entriesResult.data ?? [];
  const projectIds = [...new Set(entries.map(({ projectId }) => projectId))].sort();
  const { getMember, queryResults: memberResults } = useMembers(...projectIds);
  // Only the first page waits for names; a later page that adds a project keeps the list in place.
  const areNamesLoading =
    entries.length > 0 && memberResults.every(({ status }) => status === 'loading');
  const textOptions = { viewerId: userId, getName: (id) => getShortName(getMember(id)) };

  return (
    <CardList
      queryResult={areNamesLoading ? LOADING_RESULT : entriesResult}
      sections={[
        { key: 'new', title: 'New', items: entries.filter((entry) => isNewEntry(entry, newSince)) },
        {
          key: 'earlier',
          title: 'Earlier',
          items: entries.filter((entry) => !isNewEntry(entry, newSince)),
        },
      ]}
      renderItem={(entry) => (
        <InboxEntryRow
          entry={entry}
          projectName={getProjectName(entry.projectId)}
          textOptions={textOptions}
          timeOptions={timeOptions}
        />
      )}
      header={header}
      emptyState={emptyState}
    />
  );
}
