import { ROLE_DETAILS } from '../../config/roles.js';
import Badge from '../common/Badge.js';

export default function RoleBadge({ memberRole }) {
  const { label, tone } = ROLE_DETAILS[memberRole];
  return <Badge label={label} tone={tone} />;
}
