import { RUN_STATUS_DETAILS } from '../../config/builds.js';
import { TONES } from '../../theme/colors.js';
import Icon from '../common/Icon.js';

export default function RunStatusIcon({ status, size = 24 }) {
  const { icon, tone } = RUN_STATUS_DETAILS[status];
  return <Icon name={icon} size={size} color={TONES[tone].fill} />;
}
