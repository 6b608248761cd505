import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

const SUBTITLES_BY_STATUS = {
  loading: 'Loading…',
  offline: 'Not available offline',
  error: 'This didn’t load',
  missing: 'This has been deleted',
};

/** A link to the record in `queryResult`. `getTitle` and `onOpen` receive that record. */
export default function BugLinkRow({ queryResult, noun, icon, tone, getTitle, onOpen }) {
  const { status, data: record } = queryResult;
  if (!record) {
    return (
      <ListRow
        title={noun}
        subtitle={SUBTITLES_BY_STATUS[status]}
        leading={<IconBox icon={icon} tone="neutral" />}
      />
    );
  }

  return (
    <ListRow
      title={getTitle(record)}
      subtitle={noun}
      leading={<IconBox icon={icon} tone={tone} />}
      hasChevron
      onPress={() => onOpen(record)}
    />
  );
}
