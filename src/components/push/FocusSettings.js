import { hasQuietHours, isInQuietHours } from '../../../domain/pushPolicy.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useProfileUpdate } from '../../hooks/useProfileUpdate.js';
import { formatTimezone } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import RowGroup from '../common/RowGroup.js';
import SwitchRow from '../common/SwitchRow.js';
import QuietTimeRow from './QuietTimeRow.js';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

function describeQuietHours(profile, currentTime) {
  if (!hasQuietHours(profile)) return 'Choose two different times';
  const status = isInQuietHours(profile, currentTime) ? 'On now' : 'Every day';
  return `${status} · ${formatTimezone(profile.timezone)} time`;
}

export default function FocusSettings({ profile }) {
  const currentTime = useCurrentTime();
  const saveFields = useProfileUpdate();
  const hasQuietTimes = Boolean(profile.quietStart && profile.quietEnd);

  return (
    <RowGroup>
      <SwitchRow
        title="Focus"
        subtitle="Only mentions and announcements notify you"
        leading={<IconBox icon="moon-outline" tone="accent" />}
        value={profile.focusOn}
        onChange={(focusOn) => saveFields({ focusOn })}
      />
      <SwitchRow
        title="Quiet hours"
        subtitle={
          hasQuietTimes
            ? describeQuietHours(profile, currentTime)
            : 'Focus at the same time every day'
        }
        leading={<IconBox icon="time-outline" tone="accent" />}
        value={hasQuietTimes}
        onChange={(isOn) => saveFields(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {hasQuietTimes && <QuietTimeRow fieldName="quietStart" value={profile.quietStart} />}
      {hasQuietTimes && <QuietTimeRow fieldName="quietEnd" value={profile.quietEnd} />}
    </RowGroup>
  );
}
