import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import { TEXT_STYLES } from '../../theme/typography.js';
import { MARKDOWN_FORMATS } from '../../utils/markdownFormats.js';
import AppText from '../common/AppText.js';
import Divider from '../common/Divider.js';
import IconButton from '../common/IconButton.js';
import Notice from '../common/Notice.js';
import { useFormField } from '../forms/FieldFrame.js';
import { useInputStyles } from '../forms/useInputStyles.js';
import FormatBar from './FormatBar.js';

/** The Markdown input. It fills the remaining height, with the formatting bar at its lower edge. */
export default function DocBodyField({ isFocused, isExpanded, onFocusChange }) {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const { value, error, setValue } = useFormField('body');
  const inputRef = useRef(null);
  const selectionRef = useRef({ start: value.length, end: value.length });
  // The selection is controlled only right after formatting: otherwise it lags behind fast typing.
  const [requestedSelection, setRequestedSelection] = useState();

  function handleFormat(formatName) {
    const applyFormat = MARKDOWN_FORMATS[formatName];
    const { text, selection } = applyFormat({ text: value, selection: selectionRef.current });
    selectionRef.current = selection;
    setValue(text);
    setRequestedSelection(selection);
    inputRef.current.focus();
  }

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  return (
    <View style={styles.field}>
      {!isExpanded && <AppText variant="label">Text</AppText>}
      {Boolean(error) && <Notice tone="danger" message={error} />}
      <View
        style={[
          inputStyles.box,
          styles.box,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
        ]}
      >
        <View style={styles.inputFrame}>
          <TextInput
            ref={inputRef}
            multiline
            aria-label="Text"
            placeholder="Write in Markdown…"
            placeholderTextColor={colors.textSecondary}
            value={value}
            selection={requestedSelection}
            onChangeText={(text) => setValue(text)}
            onSelectionChange={handleSelectionChange}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            style={[inputStyles.input, StyleSheet.absoluteFill, styles.input]}
          />
        </View>
        <Divider />
        <View style={styles.toolbar}>
          <FormatBar onFormat={handleFormat} />
          {isExpanded && (
            <IconButton
              icon="chevron-down"
              label="Hide keyboard"
              size={20}
              onPress={Keyboard.dismiss}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 6 },
  box: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingHorizontal: 0,
  },
  inputFrame: { flexGrow: 1, minHeight: 104 },
  input: {
    paddingHorizontal: SPACING.card,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  toolbar: { flexDirection: 'row', paddingHorizontal: 2 },
});
