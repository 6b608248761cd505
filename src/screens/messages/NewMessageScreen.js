import { useState } from 'react';
import { filterMentionCandidates } from '../../../domain/mentions.js';
import { hasPermission } from '../../../domain/permissions.js';
import Avatar from '../../components/common/Avatar.js';
import CardList from '../../components/common/CardList.js';
import IconBox from '../../components/common/IconBox.js';
import ListRow from '../../components/common/ListRow.js';
import NoMatches from '../../components/common/NoMatches.js';
import RowGroup from '../../components/common/RowGroup.js';
import Screen from '../../components/common/Screen.js';
import SearchInput from '../../components/common/SearchInput.js';
import StateMessage from '../../components/common/StateMessage.js';
import { useOwnMemberships } from '../../hooks/useOwnProjects.js';
import { useTeammates } from '../../hooks/useTeammates.js';

export default function NewMessageScreen({ navigation }) {
  const { queryResult, teammates } = useTeammates();
  const memberships = useOwnMemberships().data ?? [];
  const canCreateChannel = memberships.some(({ role }) => hasPermission(role, 'channel.write'));
  const managedProjectId = memberships.find(({ role }) =>
    hasPermission(role, 'member.manage'),
  )?.projectId;
  const [searchText, setSearchText] = useState('');

  const header = (
    <>
      <SearchInput placeholder="Search people" value={searchText} onChangeText={setSearchText} />
      {canCreateChannel && searchText === '' && (
        <RowGroup>
          <ListRow
            hasChevron
            title="New channel"
            leading={<IconBox icon="chatbubbles-outline" />}
            onPress={() => navigation.replace('NewChannel')}
          />
        </RowGroup>
      )}
    </>
  );
  const emptyState = searchText ? (
    <NoMatches criterion={searchText} onClear={() => setSearchText('')} />
  ) : (
    <StateMessage
      icon="people-outline"
      title="No teammates yet"
      message="You can message anyone who joins one of your projects."
      actionLabel="Invite people"
      onAction={
        managedProjectId && (() => navigation.navigate('Invite', { projectId: managedProjectId }))
      }
    />
  );

  return (
    <Screen title="New message">
      <CardList
        queryResult={queryResult}
        sections={[
          {
            key: 'teammates',
            title: 'Teammates',
            items: filterMentionCandidates(teammates, searchText.trim()),
          },
        ]}
        header={header}
        renderItem={(teammate) => (
          <ListRow
            title={teammate.displayName}
            subtitle={teammate.jobTitle}
            leading={<Avatar person={teammate} />}
            onPress={() => navigation.replace('Conversation', { recipientId: teammate.userId })}
          />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}
