import { usePushPermission } from '../../hooks/usePushPermission.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';

const SUBTITLES_BY_PERMISSION = {
  granted: 'Manage in device settings',
  requestable: 'Tap to turn them on',
  denied: 'Allow in device settings',
};

export default function NotificationSettings() {
  const { permission, enablePush } = usePushPermission();
  const badge =
    permission === 'granted' ? <Badge label="On" tone="success" /> : <Badge label="Off" />;

  return (
    <RowGroup>
      <ListRow
        title="Push notifications"
        subtitle={SUBTITLES_BY_PERMISSION[permission]}
        subtitleLineCount={2}
        leading={<IconBox icon="notifications-outline" />}
        trailing={permission && badge}
        hasChevron
        onPress={enablePush}
      />
    </RowGroup>
  );
}
