import { View } from 'react-native';
import { ROLE_DETAILS } from '../../config/roles.js';
import { listOptions } from '../../utils/options.js';
import OptionRow from '../common/OptionRow.js';
import RowGroup from '../common/RowGroup.js';
import FieldFrame, { useFormField } from '../forms/FieldFrame.js';

export default function RoleField() {
  const { value, error, setValue } = useFormField('role');

  return (
    <FieldFrame label="Role" error={error}>
      <View role="radiogroup" aria-label="Role">
        <RowGroup>
          {listOptions(ROLE_DETAILS).map((option) => (
            <OptionRow
              key={option.value}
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
