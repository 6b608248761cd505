import { formatCount } from '../../../domain/text.js';
import CardList from '../../components/common/CardList.js';
import IconButton from '../../components/common/IconButton.js';
import Screen from '../../components/common/Screen.js';
import TextButton from '../../components/common/TextButton.js';
import ConversationFilters from '../../components/messages/ConversationFilters.js';
import ConversationRow from '../../components/messages/ConversationRow.js';
import EmptyConversationList from '../../components/messages/EmptyConversationList.js';
import FocusPill from '../../components/messages/FocusPill.js';
import ReplyThreadRow from '../../components/messages/ReplyThreadRow.js';
import UnsentMessagesNotice from '../../components/messages/UnsentMessagesNotice.js';
import PushPermissionPrompt from '../../components/push/PushPermissionPrompt.js';
import { useConversationList } from '../../hooks/useConversationList.js';
import { useMarkAllRead } from '../../hooks/useMarkAllRead.js';
import { useOwnProjects } from '../../hooks/useOwnProjects.js';
import { useRouteState } from '../../hooks/useRouteState.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';

export default function ConversationsScreen() {
  const { openDetail } = useScreenFrame();
  const projects = useOwnProjects();
  const [filter, setFilter] = useRouteState('filter', 'all');
  const { queryResult, sections } = useConversationList(filter);
  const timeOptions = useTimeOptions();
  const markAllRead = useMarkAllRead();
  const [showsArchived, setShowsArchived] = useRouteState('showsArchived', false);
  const archivedLabel = formatCount(sections.archived.length, 'archived channel');

  function renderItem({ conversation, unreadCount }) {
    const Row = unreadCount?.threadMessageId ? ReplyThreadRow : ConversationRow;
    return (
      <Row
        conversation={conversation}
        unreadCount={unreadCount}
        projectName={projects.find(({ id }) => id === conversation.projectId)?.name}
        showsProject={projects.length > 1}
        timeOptions={timeOptions}
      />
    );
  }

  return (
    <Screen
      title="Messages"
      actions={
        <>
          <FocusPill />
          {projects.length > 0 && (
            <IconButton
              icon="create-outline"
              label="New message"
              onPress={() => openDetail('NewMessage')}
            />
          )}
        </>
      }
    >
      <CardList
        queryResult={queryResult}
        sections={[
          {
            key: 'thread',
            title: 'Unread threads',
            items: sections.thread,
            actionLabel: 'Mark as read',
            onAction: () => markAllRead(sections.thread.map(({ unreadCount }) => unreadCount)),
          },
          { key: 'announcement', title: 'Announcements', items: sections.announcement },
          { key: 'channel', title: 'Channels', items: sections.channel },
          { key: 'direct', title: 'Direct', items: sections.direct },
          { key: 'archived', title: 'Archived', items: showsArchived ? sections.archived : [] },
        ]}
        renderItem={renderItem}
        header={
          <>
            {projects.length > 0 && (
              <ConversationFilters projects={projects} value={filter} onChange={setFilter} />
            )}
            <UnsentMessagesNotice />
            <PushPermissionPrompt />
          </>
        }
        footer={
          sections.archived.length > 0 && (
            <TextButton
              label={`${showsArchived ? 'Hide' : 'Show'} ${archivedLabel}`}
              onPress={() => setShowsArchived(!showsArchived)}
            />
          )
        }
        emptyState={
          <EmptyConversationList filter={filter} onFilterClear={() => setFilter('all')} />
        }
      />
    </Screen>
  );
}
