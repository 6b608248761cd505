import { formatCount } from '../../../domain/text.js';
import { SPRINT_STATUS_DETAILS } from '../../config/sprints.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import OptionListField from '../forms/OptionListField.js';

const BACKLOG_OPTION = {
  value: null,
  label: 'Backlog',
  description: 'Plan them later',
  leading: <IconBox icon="list-outline" tone="neutral" />,
};

function buildSprintOption({ id, name, startDate, endDate, totalPoints }) {
  return {
    value: id,
    label: name,
    description: `${formatDateRange(startDate, endDate)} · ${formatCount(totalPoints, 'point')} so far`,
    leading: <IconBox {...SPRINT_STATUS_DETAILS.planned} />,
  };
}

export default function CarryOverField({ itemCount, plannedSprints }) {
  return (
    <OptionListField
      name="targetSprintId"
      label={`Move ${formatCount(itemCount, 'unfinished item')} to`}
      options={[...plannedSprints.map(buildSprintOption), BACKLOG_OPTION]}
    />
  );
}
