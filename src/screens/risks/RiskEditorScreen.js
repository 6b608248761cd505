import { riskType } from '../../../domain/records/risk.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';
import { RISK_EFFECT_TEXT, RISK_SEVERITY_DETAILS } from '../../config/risks.js';
import { listOptions } from '../../utils/options.js';

const STATUS_OPTIONS = [
  { value: true, label: 'Open' },
  { value: false, label: 'Closed' },
];

export default function RiskEditorScreen({ route }) {
  const riskId = route.params?.riskId;

  return (
    <RecordEditor recordType={riskType} recordId={riskId} noun="risk">
      <TextField
        name="title"
        label="Risk"
        placeholder="What could go wrong?"
        multiline
        autoFocus={!riskId}
      />
      <ChoiceField
        name="severity"
        label="Severity"
        hint={RISK_EFFECT_TEXT}
        options={listOptions(RISK_SEVERITY_DETAILS)}
      />
      {riskId && <ChoiceField name="open" label="Status" options={STATUS_OPTIONS} />}
    </RecordEditor>
  );
}
