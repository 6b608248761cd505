import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { getTargetRoute } from '../../navigation/targetRoutes.js';
import ListRow from '../common/ListRow.js';

const NO_BREAK_SPACE = '\u00a0';

/** A row that opens `target`. Several rows can share a target, so `rowKey` marks the selected one. */
export default function TargetRow({ rowKey, target, detail, projectName, ...rowProps }) {
  const { openDetail, selectedParams } = useScreenFrame();
  const subtitleParts = [detail, projectName?.replaceAll(' ', NO_BREAK_SPACE)];

  function openTarget() {
    const { name, params } = getTargetRoute(target);
    openDetail(name, { ...params, inboxRow: rowKey });
  }

  return (
    <ListRow
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      isSelected={selectedParams.inboxRow === rowKey}
      onPress={openTarget}
      {...rowProps}
    />
  );
}
