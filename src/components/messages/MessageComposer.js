import { EMPTY_MESSAGE_DRAFT, useMessageDraft } from '../../hooks/useMessageDraft.js';
import MessageInput from './MessageInput.js';

/** Holds the stream's draft, so that typing renders nothing outside the composer. */
export default function MessageComposer({ stream, members, placeholder, onSend }) {
  const [draft, saveDraft] = useMessageDraft(stream);

  function handleSubmit(content) {
    onSend(content);
    saveDraft(EMPTY_MESSAGE_DRAFT);
  }

  return (
    <MessageInput
      draft={draft}
      members={members}
      placeholder={placeholder}
      submitLabel="Send"
      submitIcon="arrow-up"
      onChange={saveDraft}
      onSubmit={handleSubmit}
    />
  );
}
