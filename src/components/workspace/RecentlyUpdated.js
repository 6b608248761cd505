import { useNavigation } from '@react-navigation/native';
import { RECENT_RECORD_SOURCES } from '../../config/recentRecords.js';
import { useRecentRecords } from '../../hooks/useRecentRecords.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import ListSkeleton from '../common/ListSkeleton.js';
import QueryBoundary from '../common/QueryBoundary.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';

export default function RecentlyUpdated() {
  const navigation = useNavigation();
  const timeOptions = useTimeOptions();
  const recordsResult = useRecentRecords();

  function renderRow({ collectionName, record }) {
    const { label, icon, tone, route } = RECENT_RECORD_SOURCES[collectionName](record);
    return (
      <ListRow
        key={`${collectionName}/${record.id}`}
        title={record.title}
        subtitle={`${label} · ${formatRelativeTime(record.updatedAt, timeOptions)}`}
        leading={<IconBox icon={icon} tone={tone} />}
        hasChevron
        onPress={() => navigation.navigate(...route)}
      />
    );
  }

  const emptyState = (
    <RowGroup>
      <ListRow
        title="Nothing here yet"
        subtitle="The team’s latest docs, designs, checklists and bugs will show here."
        subtitleLineCount={4}
        leading={<IconBox icon="time-outline" tone="neutral" />}
      />
    </RowGroup>
  );

  return (
    <>
      <SectionHeader title="Recently updated" />
      <QueryBoundary
        queryResult={recordsResult}
        skeleton={<ListSkeleton rowCount={3} />}
        emptyState={emptyState}
      >
        {(entries) => <RowGroup>{entries.map(renderRow)}</RowGroup>}
      </QueryBoundary>
    </>
  );
}
