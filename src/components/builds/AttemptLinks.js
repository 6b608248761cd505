import { useNavigation } from '@react-navigation/native';
import { getDisplayStatus, RUN_STATUS_DETAILS } from '../../config/builds.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

/** Opens the previous attempt of a run, `originalRun`, or its next one, `retryRun`. */
export default function AttemptLinks({ originalRun, retryRun, currentTime }) {
  const navigation = useNavigation();
  if (!originalRun && !retryRun) return null;

  function renderLink(run, { title, icon, status }) {
    return (
      <ListRow
        role="link"
        aria-label={status ? `${title}, ${status.label}` : title}
        title={title}
        leading={<Icon name={icon} size={18} color="textSecondary" />}
        trailing={status && <Badge label={status.label} tone={status.tone} />}
        hasChevron
        onPress={() => navigation.setParams({ runId: run.id })}
      />
    );
  }

  return (
    <RowGroup>
      {originalRun &&
        renderLink(originalRun, {
          title: `Retry of attempt ${originalRun.attempt}`,
          icon: 'return-up-back',
        })}
      {retryRun &&
        renderLink(retryRun, {
          title: `Retried as attempt ${retryRun.attempt}`,
          icon: 'refresh',
          status: RUN_STATUS_DETAILS[getDisplayStatus(retryRun, currentTime)],
        })}
    </RowGroup>
  );
}
