import { decodeMentions, listMentionedIds } from '../../../domain/mentions.js';
import { buildBodyFields } from '../../../domain/messages.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useEnqueueMessageWrite } from '../../hooks/useEnqueueMessageWrite.js';
import { buildMessageUpdateEntry } from '../../store/messageEntries.js';
import Notice from '../common/Notice.js';
import MessageInput from './MessageInput.js';

function createDraft({ body }, getMember) {
  return {
    text: decodeMentions(body, getMember),
    selectedPeople: listMentionedIds(body).map((userId) => ({ ...getMember(userId), userId })),
  };
}

/** An edit that is left unfinished is restored when the message is edited again. */
export default function MessageEditor({ message, members, getMember, onClose }) {
  const enqueueMessageWrite = useEnqueueMessageWrite();
  const [draft, saveDraft] = useDraft(`messageEdits/${message.conversationId}/${message.id}`);

  function closeEditor() {
    saveDraft(null);
    onClose();
  }

  function handleSubmit({ body, typedText }) {
    if (body !== message.body) {
      enqueueMessageWrite(buildMessageUpdateEntry, {
        message,
        fields: buildBodyFields(body),
        typedText,
      });
    }
    closeEditor();
  }

  return (
    <>
      <Notice
        tone="primary"
        icon="create-outline"
        message="Editing your message"
        actionLabel="Cancel"
        onAction={closeEditor}
      />
      <MessageInput
        autoFocus
        draft={draft ?? createDraft(message, getMember)}
        members={members}
        placeholder="Edit message"
        submitLabel="Save"
        submitIcon="checkmark"
        onChange={saveDraft}
        onSubmit={handleSubmit}
      />
    </>
  );
}
