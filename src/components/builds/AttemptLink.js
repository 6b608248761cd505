import { useNavigation } from '@react-navigation/native';
import { getDisplayStatus, RUN_STATUS_DETAILS } from '../../config/builds.js';
import Badge from '../common/Badge.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';

/** A row that opens another attempt of the same run. */
export default function AttemptLink({ title, icon, run, currentTime }) {
  const navigation = useNavigation();
  const { label, tone } = RUN_STATUS_DETAILS[getDisplayStatus(run, currentTime)];

  return (
    <ListRow
      role="link"
      aria-label={`${title}, ${label}`}
      title={title}
      leading={<Icon name={icon} size={18} color="textSecondary" />}
      trailing={<Badge label={label} tone={tone} />}
      hasChevron
      onPress={() => navigation.setParams({ runId: run.id })}
    />
  );
}
