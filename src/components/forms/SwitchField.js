import RowGroup from '../common/RowGroup.js';
import SwitchRow from '../common/SwitchRow.js';
import { useFormField } from './FieldFrame.js';

export default function SwitchField({ name, label, hint }) {
  const { value, setValue } = useFormField(name);
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={(isOn) => setValue(isOn)} />
    </RowGroup>
  );
}
