import { RISK_SEVERITY_DETAILS } from '../../config/risks.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function RiskRow({ risk, author, timeOptions, onSelect }) {
  const { label, tone } = RISK_SEVERITY_DETAILS[risk.severity];
  const subtitle = risk.open
    ? `${author.displayName} · ${formatRelativeTime(risk.createdAt, timeOptions)}`
    : `Closed · ${formatRelativeTime(risk.updatedAt, timeOptions)}`;

  return (
    <ListRow
      title={risk.title}
      titleLineCount={0}
      subtitle={subtitle}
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
