import { formatItemKey } from '../../../domain/project.js';
import { ITEM_STATUS_DETAILS } from '../../config/backlog.js';
import Badge from '../common/Badge.js';
import IconBox from '../common/IconBox.js';
import TargetRow from './TargetRow.js';

export default function AssignedItemRow({ item, project, projectName }) {
  const { label, icon, tone } = ITEM_STATUS_DETAILS[item.status];
  return (
    <TargetRow
      rowKey={item.id}
      target={{ targetType: 'backlogItem', targetId: item.id, projectId: item.projectId }}
      title={item.title}
      detail={project && formatItemKey(project, item)}
      projectName={projectName}
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={
        item.isBlocked ? (
          <Badge label="Blocked" tone="danger" />
        ) : (
          <Badge label={label} tone={tone} />
        )
      }
    />
  );
}
