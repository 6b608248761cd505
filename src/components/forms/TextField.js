import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useFormikContext } from 'formik';
import { use, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import FieldFrame, { useFormField } from './FieldFrame.js';
import { InputRegistryContext, IsInSheetContext } from './inputContexts.js';
import { useInputStyles } from './useInputStyles.js';
import { useSubmitForm } from './useSubmitForm.js';

/**
 * The return key moves to `nextFieldName` if given, submits if `submitsForm`, and otherwise closes
 * the keyboard. An `isWrapping` field holds one line of text and grows to show all of it. Other props
 * go to the TextInput.
 */
export default function TextField({
  name,
  label,
  labelAction,
  hint,
  leading,
  trailing,
  nextFieldName,
  submitsForm,
  multiline,
  isWrapping,
  onValueChange,
  onFocusChange,
  style,
  ...inputProps
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const { value, error, setValue } = useFormField(name);
  const { isSubmitting } = useFormikContext();
  const submitForm = useSubmitForm();
  const InputComponent = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const inputsByName = use(InputRegistryContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(inputText) {
    const text = isWrapping ? inputText.replace(/[\r\n]+/g, ' ') : inputText;
    setValue(text);
    onValueChange?.(text);
  }

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  function handleReturnKey() {
    inputsByName.get(nextFieldName)?.focus();
    if (submitsForm && !isSubmitting) submitForm();
  }

  const returnKeyProps = !multiline && {
    enterKeyHint: nextFieldName ? 'next' : 'done',
    submitBehavior: nextFieldName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: handleReturnKey,
  };

  return (
    <FieldFrame label={label} labelAction={labelAction} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <InputComponent
          ref={(input) => {
            inputsByName.set(name, input);
          }}
          aria-label={label}
          accessibilityHint={error}
          value={value ?? ''}
          onChangeText={handleChangeText}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          multiline={multiline || isWrapping}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            multiline && styles.multiline,
            isWrapping && styles.wrapping,
            style,
          ]}
          {...returnKeyProps}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
