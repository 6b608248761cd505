import { View } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import { SPRINT_STATUS_DETAILS } from '../../config/sprints.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import OptionRow from '../common/OptionRow.js';
import RowGroup from '../common/RowGroup.js';
import FieldFrame, { useFormField } from '../forms/FieldFrame.js';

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
  const { value, error, setValue } = useFormField('targetSprintId');
  const label = `Move ${formatCount(itemCount, 'unfinished item')} to`;

  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {[...plannedSprints.map(buildSprintOption), BACKLOG_OPTION].map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              isChecked={option.value === value}
              onSelect={setValue}
            />
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
