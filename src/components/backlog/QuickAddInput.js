import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { validateInput } from '../../../domain/validation.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { useTheme } from '../../theme/theme.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';
import TextButton from '../common/TextButton.js';
import { useInputStyles } from '../forms/useInputStyles.js';

/** Creates an item from a title, in `sprintId` if given. The keyboard stays open for the next one. */
export default function QuickAddInput({ sprintId, onAdd }) {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const { createRecord } = useRecordMutations(backlogItemType);
  const [draft, setDraft] = useDraft(`backlogItem/${useCurrentProject().id}`);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const title = draft?.trim();

  function handleChangeText(text) {
    setDraft(text);
    setErrorMessage(null);
  }

  function handleSubmit() {
    if (!title) return;
    try {
      createRecord(validateInput(backlogItemType.schema, { title, sprintId }));
      setDraft(null);
      onAdd?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <View style={styles.container}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          errorMessage && inputStyles.invalid,
        ]}
      >
        <Icon name="add" color="textSecondary" />
        <TextInput
          aria-label="Quick add"
          placeholder="Add an item"
          placeholderTextColor={colors.textSecondary}
          value={draft ?? ''}
          enterKeyHint="done"
          submitBehavior={title ? 'submit' : 'blurAndSubmit'}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={handleSubmit}
          style={inputStyles.input}
        />
        {Boolean(title) && <TextButton label="Add" variant="rowTitle" onPress={handleSubmit} />}
      </View>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
