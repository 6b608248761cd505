import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageBody.js';
import { useMentionInput } from '../../hooks/useMentionInput.js';
import { useSession } from '../../hooks/useSession.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';
import { INPUT_TEXT_STYLE } from '../../theme/typography.js';
import IconButton from '../common/IconButton.js';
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
  const styles = useStyles();
  const { colors } = useTheme();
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
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            multiline
            autoFocus={autoFocus}
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            value={draft.text}
            onChangeText={handleChangeText}
            onSelectionChange={handleSelectionChange}
            style={styles.input}
          />
          {otherMembers.length > 0 && (
            <IconButton
              icon="at"
              label="Mention someone"
              size={20}
              color="textSecondary"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </View>
        <IconButton
          icon={submitIcon}
          label={submitLabel}
          size={22}
          color="onPrimary"
          isDisabled={body.length === 0 || body.length > MAX_MESSAGE_LENGTH}
          onPress={() => onSubmit({ body, typedText: draft.text.trim() })}
          style={styles.submitButton}
        />
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: SPACING.card,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingTop: 12,
    paddingBottom: 12,
    color: colors.text,
  },
  submitButton: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.primary },
}));
