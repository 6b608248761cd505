import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { buildNewItems } from '../../../domain/checklists.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { getErrorMessage } from '../../config/errorMessages.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';
import { INPUT_TEXT_STYLE } from '../../theme/typography.js';
import ButtonBar from '../common/ButtonBar.js';
import IconButton from '../common/IconButton.js';
import Notice from '../common/Notice.js';

/** Adds one item per typed or pasted line after `items`. */
export default function ChecklistComposer({ checklist, items }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { createRecord } = useRecordMutations(checklistItemType);
  const [draft, saveDraft] = useDraft(`checklistItems/${checklist.projectId}/${checklist.id}`);
  const [errorMessage, setErrorMessage] = useState(null);
  const itemLines = draft ?? '';

  function handleChangeText(text) {
    saveDraft(text);
    setErrorMessage(null);
  }

  function handleSubmit() {
    try {
      for (const fields of buildNewItems(itemLines, items)) {
        createRecord({ ...fields, checklistId: checklist.id });
      }
      saveDraft('');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ButtonBar notice={errorMessage && <Notice tone="danger" message={errorMessage} />}>
      <View style={styles.row}>
        <TextInput
          aria-label="New items"
          placeholder="Add an item, or paste a list"
          placeholderTextColor={colors.textSecondary}
          value={itemLines}
          onChangeText={handleChangeText}
          multiline
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={handleSubmit}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label="Add to checklist"
          color="onPrimary"
          isDisabled={itemLines.trim() === ''}
          onPress={handleSubmit}
          style={styles.addButton}
        />
      </View>
    </ButtonBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 12,
    borderRadius: MIN_TOUCH_SIZE / 2,
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
  },
  addButton: { borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
