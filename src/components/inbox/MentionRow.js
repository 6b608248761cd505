import { formatCount } from '../../../domain/text.js';
import IconBox from '../common/IconBox.js';
import TargetRow from './TargetRow.js';

export default function MentionRow({ mention, projectName }) {
  const { id, conversationId, threadMessageId, projectId, title, mentionCount } = mention;
  const countText = formatCount(mentionCount, 'mention');
  return (
    <TargetRow
      rowKey={id}
      target={{ targetType: 'conversation', targetId: conversationId, projectId, threadMessageId }}
      title={title}
      detail={threadMessageId ? `${countText} in a thread` : countText}
      projectName={projectName}
      leading={<IconBox icon="at" />}
      hasChevron
    />
  );
}
