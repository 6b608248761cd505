import { formatItemKey } from '../../../domain/project.js';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { COMMON_ESTIMATES } from '../../config/backlog.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { formatEstimate } from '../../utils/sprintFormat.js';
import OptionSheet from '../common/OptionSheet.js';

function listEstimateOptions(currentPoints) {
  return [...new Set([0, ...COMMON_ESTIMATES, currentPoints])]
    .sort((first, second) => first - second)
    .map((points) => ({ value: points, label: formatEstimate(points) }));
}

export default function EstimateSheet({ item, onClose }) {
  const itemKey = formatItemKey(useCurrentProject(), item);
  const { updateRecord } = useRecordMutations(backlogItemType);

  return (
    <OptionSheet
      title={`Estimate ${itemKey}`}
      options={listEstimateOptions(item.points)}
      value={item.points}
      onSelect={(points) => updateRecord(item, { points })}
      onClose={onClose}
    />
  );
}
