import { getDisplayStatus, RUN_STATUS_DETAILS } from '../../config/builds.js';
import { formatAttemptLabel, formatRunTiming } from '../../utils/buildFormat.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import RunStatusIcon from './RunStatusIcon.js';

export default function RunRow({ run, timeOptions, onSelect }) {
  const status = getDisplayStatus(run, timeOptions.currentTime);
  const title = `#${run.number} ${run.title}`.trim();
  const details = [
    RUN_STATUS_DETAILS[status].label,
    formatAttemptLabel(run),
    formatRunTiming(run, timeOptions),
    run.branch,
  ].filter(Boolean);
  const errorText = status === 'failed' && run.log?.errorText;

  return (
    <ListRow
      aria-label={[title, ...details, errorText].filter(Boolean).join(', ')}
      title={title}
      subtitle={
        <>
          {details.join(' · ')}
          {Boolean(errorText) && (
            <AppText variant="code" color="dangerText">{`\n${errorText}`}</AppText>
          )}
        </>
      }
      subtitleLineCount={3}
      leading={<RunStatusIcon status={status} />}
      onPress={() => onSelect(run.id)}
    />
  );
}
