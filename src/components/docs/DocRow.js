import { DOC_TYPE_DETAILS } from '../../config/docs.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';

export default function DocRow({ doc, editor, timeOptions }) {
  const { openDetail, selectedParams } = useScreenFrame();
  const { label, icon, tone } = DOC_TYPE_DETAILS[doc.type];
  const time = doc.isPending ? 'Pending' : formatRelativeTime(doc.updatedAt, timeOptions);

  return (
    <ListRow
      title={doc.title}
      subtitle={`${label} · ${time} · ${editor.displayName}`}
      leading={<IconBox icon={icon} tone={tone} />}
      hasChevron
      isSelected={selectedParams.docId === doc.id}
      onPress={() => openDetail('Doc', { docId: doc.id })}
    />
  );
}
