import { BUG_SEVERITY_DETAILS, BUG_STATUS_DETAILS } from '../../config/bugs.js';
import { formatAttribution } from '../../utils/attribution.js';
import Icon from '../common/Icon.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function BugRow({ bug, reporter, timeOptions, ...rowProps }) {
  const { tone } =
    bug.status === 'open' ? BUG_SEVERITY_DETAILS[bug.severity] : BUG_STATUS_DETAILS[bug.status];

  return (
    <ListRow
      title={bug.title}
      titleLineCount={3}
      subtitle={formatAttribution(reporter, bug.createdAt, timeOptions)}
      leading={<IconBox icon="bug-outline" tone={tone} />}
      trailing={bug.photoId && <Icon name="image-outline" size={18} color="textSecondary" />}
      hasChevron
      {...rowProps}
    />
  );
}
