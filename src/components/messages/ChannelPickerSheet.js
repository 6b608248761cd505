import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildProjectConversationsQuery } from '../../services/queries/messages.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import ListSkeleton from '../common/ListSkeleton.js';
import QueryBoundary from '../common/QueryBoundary.js';
import Sheet from '../common/Sheet.js';

function listActiveChannels(conversations) {
  return conversations
    .filter(({ kind, isArchived }) => kind === 'channel' && !isArchived)
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** Picks one of the current project's channels. */
export default function ChannelPickerSheet({ onSelect, onClose }) {
  const conversationsResult = useLiveQuery(buildProjectConversationsQuery(useCurrentProject().id));

  function handleSelect(channel) {
    onClose();
    onSelect(channel);
  }

  return (
    <Sheet title="Choose a channel" onClose={onClose}>
      <QueryBoundary queryResult={conversationsResult} skeleton={<ListSkeleton rowCount={2} />}>
        {(conversations) =>
          listActiveChannels(conversations).map((channel) => (
            <ListRow
              key={channel.id}
              title={channel.title}
              leading={<IconBox icon="chatbubbles-outline" />}
              onPress={() => handleSelect(channel)}
            />
          ))
        }
      </QueryBoundary>
    </Sheet>
  );
}
