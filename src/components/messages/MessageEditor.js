import { useState } from 'react';
import { decodeMentions, listMentionedIds } from '../../../domain/mentions.js';
import { buildBodyFields } from '../../../domain/messages.js';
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

export default function MessageEditor({ message, members, getMember, onClose }) {
  const enqueueMessageWrite = useEnqueueMessageWrite();
  const [draft, setDraft] = useState(() => createDraft(message, getMember));

  function handleSubmit({ body, typedText }) {
    if (body !== message.body)
      enqueueMessageWrite(buildMessageUpdateEntry, {
        message,
        fields: buildBodyFields(body),
        typedText,
      });
    onClose();
  }

  return (
    <>
      <Notice
        tone="primary"
        icon="pencil-outline"
        message="Editing your message"
        actionLabel="Cancel"
        onAction={onClose}
      />
      <MessageInput
        autoFocus
        draft={draft}
        members={members}
        placeholder="Edit message"
        submitLabel="Save"
        submitIcon="checkmark"
        onChange={setDraft}
        onSubmit={handleSubmit}
      />
    </>
  );
}
