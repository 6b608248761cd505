import { formatEventText } from '../../../domain/inbox.js';
import { getEventDetails } from '../../config/events.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import TargetRow from './TargetRow.js';

export default function InboxEntryRow({ entry, projectName, textOptions, timeOptions }) {
  return (
    <TargetRow
      rowKey={entry.id}
      target={entry}
      title={formatEventText(entry.summary, textOptions)}
      detail={formatEventText(entry.detail, textOptions)}
      projectName={projectName}
      leading={<IconBox {...getEventDetails(entry)} />}
      trailing={
        <AppText variant="caption">
          {formatRelativeTime(entry.createdAt, { ...timeOptions, isCompact: true })}
        </AppText>
      }
    />
  );
}
