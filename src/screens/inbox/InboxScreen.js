import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/common/IconButton.js';
import NoMatches from '../../components/common/NoMatches.js';
import Notice from '../../components/common/Notice.js';
import Screen from '../../components/common/Screen.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import ActivityList from '../../components/inbox/ActivityList.js';
import InboxFilterSheet from '../../components/inbox/InboxFilterSheet.js';
import MyWorkList from '../../components/inbox/MyWorkList.js';
import PushPermissionPrompt from '../../components/push/PushPermissionPrompt.js';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useInboxFilter } from '../../hooks/useInboxFilter.js';
import { useInboxOwner } from '../../hooks/useInboxOwner.js';
import { useInboxVisit } from '../../hooks/useInboxVisit.js';
import { useMyWork } from '../../hooks/useMyWork.js';
import { useNewEventCount } from '../../hooks/useNewEventCount.js';
import { useOwnProjects } from '../../hooks/useOwnProjects.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRouteOption } from '../../hooks/useRouteState.js';
import { buildInboxQuery } from '../../services/queries/inbox.js';
import { formatBadgeCount } from '../../utils/badgeCount.js';

function formatSegmentLabel(label, count) {
  return count > 0 ? `${label} · ${formatBadgeCount(count)}` : label;
}

export default function InboxScreen() {
  const { paddingHorizontal } = useContentInsets();
  const [view, setView] = useRouteOption('view', ['activity', 'work'], 'activity');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isActivityView = view === 'activity';

  const projects = useOwnProjects();
  const filter = useInboxFilter(projects, { hasScope: isActivityView });
  const isFiltered = filter.label !== '';
  const entriesResult = usePagedQuery(buildInboxQuery(useInboxOwner(), filter));
  const newSince = useInboxVisit({
    isListReady: isActivityView && entriesResult.status === 'ready',
    isFiltered,
    latestEntryId: entriesResult.data?.[0]?.id,
  });
  const newEventCount = useNewEventCount();
  const myWork = useMyWork(filter.projectId);

  const showsProjectNames = projects.length > 1 && !filter.projectId;
  const listProps = {
    getProjectName: (projectId) =>
      showsProjectNames ? projects.find(({ id }) => id === projectId)?.name : undefined,
    header: isFiltered ? (
      <Notice
        tone="primary"
        icon="filter"
        message={filter.label}
        actionLabel="Clear"
        onAction={filter.clearFilter}
      />
    ) : (
      <PushPermissionPrompt />
    ),
    emptyState: isFiltered ? (
      <NoMatches isFilter criterion={filter.label} onClear={filter.clearFilter} />
    ) : undefined,
  };

  return (
    <Screen
      title="Inbox"
      actions={
        filter.optionGroups.length > 0 && (
          <IconButton
            icon="filter"
            label="Filter"
            color={isFiltered ? 'primaryText' : 'text'}
            onPress={() => setIsFilterOpen(true)}
          />
        )
      }
    >
      <View style={[styles.segments, { paddingHorizontal }]}>
        <SegmentedControl
          options={[
            {
              value: 'activity',
              label: formatSegmentLabel('Activity', isActivityView ? 0 : newEventCount),
            },
            { value: 'work', label: formatSegmentLabel('My work', myWork.totalCount) },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      {isActivityView ? (
        <ActivityList entriesResult={entriesResult} newSince={newSince} {...listProps} />
      ) : (
        <MyWorkList myWork={myWork} projects={projects} {...listProps} />
      )}
      {isFilterOpen && (
        <InboxFilterSheet
          optionGroups={filter.optionGroups}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingVertical: 4 } });
