import { RISK_SEVERITY_DETAILS } from '../../config/risks.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function RiskRow({ risk, timeOptions, onSelect }) {
  const { label, tone } = RISK_SEVERITY_DETAILS[risk.severity];

  return (
    <ListRow
      title={risk.title}
      titleLineCount={0}
      subtitle={`${risk.open ? 'Open' : 'Closed'} · ${formatRelativeTime(risk.updatedAt, timeOptions)}`}
      leading={
        risk.open ? (
          <IconBox icon="warning-outline" tone={tone} />
        ) : (
          <IconBox icon="checkmark" tone="success" />
        )
      }
      trailing={<Badge label={label} tone={risk.open ? tone : 'neutral'} />}
      onPress={onSelect && (() => onSelect(risk.id))}
    />
  );
}
