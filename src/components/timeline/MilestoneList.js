import { FlashList } from '@shopify/flash-list';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import ListSkeleton from '../common/ListSkeleton.js';
import MilestoneRow from './MilestoneRow.js';
import TodayRow from './TodayRow.js';

// No record id contains a slash.
const TODAY_ROW = { id: '/today' };

function insertTodayRow({ data: milestones, hasMore }, currentDate) {
  const pastMilestones = milestones.filter(({ dueDate }) => dueDate < currentDate);
  const laterMilestones = milestones.slice(pastMilestones.length);
  const isTodayOnLaterPage = hasMore && laterMilestones.length === 0;
  return isTodayOnLaterPage ? milestones : [...pastMilestones, TODAY_ROW, ...laterMilestones];
}

/** `milestonesResult` is a loaded usePagedQuery result, sorted by due date. */
export default function MilestoneList({ milestonesResult, currentDate, header, onSelect }) {
  const contentInsets = useContentInsets();

  function renderRow({ item }) {
    if (item === TODAY_ROW) return <TodayRow currentDate={currentDate} />;
    return <MilestoneRow milestone={item} currentDate={currentDate} onSelect={onSelect} />;
  }

  return (
    <FlashList
      data={insertTodayRow(milestonesResult, currentDate)}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row === TODAY_ROW ? 'today' : 'milestone')}
      onEndReached={milestonesResult.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={header}
      ListFooterComponent={milestonesResult.isLoadingMore ? <ListSkeleton rowCount={2} /> : null}
    />
  );
}
