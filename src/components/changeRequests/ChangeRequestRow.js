import { CHANGE_REQUEST_STATUS_DETAILS, formatImpact } from '../../config/changeRequests.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function ChangeRequestRow({ changeRequest, proposer, timeOptions }) {
  const { openDetail, selectedParams } = useScreenFrame();
  const { icon, tone } = CHANGE_REQUEST_STATUS_DETAILS[changeRequest.status];
  const impact = formatImpact(changeRequest, useMoneyOptions());

  return (
    <ListRow
      title={changeRequest.title}
      subtitle={
        <>
          {impact !== '' && (
            <AppText variant="label" color="textSecondary">{`${impact}\n`}</AppText>
          )}
          {formatRelativeTime(changeRequest.updatedAt, timeOptions)} · {proposer.displayName}
        </>
      }
      subtitleLineCount={impact === '' ? 1 : 2}
      leading={<IconBox icon={icon} tone={tone} />}
      hasChevron
      isSelected={selectedParams.changeRequestId === changeRequest.id}
      onPress={() => openDetail('ChangeRequest', { changeRequestId: changeRequest.id })}
    />
  );
}
