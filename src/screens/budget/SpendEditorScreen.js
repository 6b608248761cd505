import { spendType } from '../../../domain/records/spend.js';
import AmountFields from '../../components/budget/AmountFields.js';
import CategoryField from '../../components/budget/CategoryField.js';
import DateField from '../../components/forms/DateField.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import SwitchField from '../../components/forms/SwitchField.js';
import TextField from '../../components/forms/TextField.js';
import { useCurrentDate } from '../../hooks/useCurrentTime.js';

export default function SpendEditorScreen({ route }) {
  const spendId = route.params?.spendId;
  const currentDate = useCurrentDate();

  return (
    <RecordEditor
      recordType={spendType}
      recordId={spendId}
      noun="spend"
      defaultValues={{ date: currentDate, amountMinor: null }}
    >
      <AmountFields autoFocus={!spendId} />
      <CategoryField />
      <DateField name="date" label="Date" maxDate={currentDate} />
      <TextField name="note" label="Note" placeholder="Optional" isWrapping />
      <SwitchField
        name="isOneTime"
        label="One-time"
        hint="Counts once in the forecast, not as part of the daily rate."
      />
    </RecordEditor>
  );
}
