import { useRef, useState } from 'react';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageBody.js';
import { useMentionInput } from '../../hooks/useMentionInput.js';
import { useSession } from '../../hooks/useSession.js';
import IconButton from '../common/IconButton.js';
import ComposerField from './ComposerField.js';
import LengthCounter from './LengthCounter.js';
import MemberPickerSheet from './MemberPickerSheet.js';
import MentionSuggestions from './MentionSuggestions.js';

/** The text field that writes or edits a message. `draft` is that of useMentionInput. */
export default function MessageInput({
  draft,
  members,
  placeholder,
  submitLabel,
  submitIcon,
  autoFocus,
  onChange,
  onSubmit,
}) {
  const { userId } = useSession();
  const inputRef = useRef(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherMembers = members.filter((member) => member.userId !== userId);
  const { body, suggestions, insertMention, handleChangeText, handleSelectionChange } =
    useMentionInput({ draft, members: otherMembers, onChange });

  function handleMentionSelect(member) {
    insertMention(member);
    inputRef.current.focus();
  }

  return (
    <>
      <MentionSuggestions members={suggestions} onSelect={handleMentionSelect} />
      <LengthCounter length={body.length} />
      <ComposerField
        ref={inputRef}
        autoFocus={autoFocus}
        aria-label={placeholder}
        placeholder={placeholder}
        value={draft.text}
        onChangeText={handleChangeText}
        onSelectionChange={handleSelectionChange}
        accessory={
          otherMembers.length > 0 && (
            <IconButton
              icon="at"
              label="Mention someone"
              size={20}
              color="textSecondary"
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
        submitIcon={submitIcon}
        submitLabel={submitLabel}
        canSubmit={body.length > 0 && body.length <= MAX_MESSAGE_LENGTH}
        onSubmit={() => onSubmit({ body, typedText: draft.text.trim() })}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          title="Mention someone"
          members={otherMembers}
          onSelect={handleMentionSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
