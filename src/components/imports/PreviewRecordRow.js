import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';

export default function PreviewRecordRow({ title, details, figure }) {
  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      trailing={
        <AppText variant="rowTitle" isTabular>
          {figure}
        </AppText>
      }
    />
  );
}
