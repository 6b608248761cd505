import { useState } from 'react';
import { useFormField } from './FieldFrame.js';
import TextField from './TextField.js';

function parseInteger(text) {
  return /^[+-]?\d+$/.test(text.trim()) ? Number(text) : null;
}

/**
 * Stores the number of the typed text: null when empty, NaN when `parseText` rejects it. On blur,
 * `formatValue(value, { isFocused })` replaces valid text, which shows how it was parsed.
 */
export default function NumericField({
  name,
  parseText = parseInteger,
  formatValue = String,
  ...fieldProps
}) {
  const { value, setValue } = useFormField(name);
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const parseValue = (text) => (text.trim() === '' ? null : (parseText(text) ?? NaN));

  function handleChangeText(text) {
    setTypedText(text);
    setValue(parseValue(text));
  }

  // The value can also be set from outside the field, which replaces the typed text.
  const isTypedTextCurrent = Object.is(parseValue(typedText), value);
  const formattedText = Number.isFinite(value) ? formatValue(value, { isFocused }) : '';
  const text = isTypedTextCurrent && (isFocused || Number.isNaN(value)) ? typedText : formattedText;
  return (
    <TextField
      name={name}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      onChangeText={handleChangeText}
      onFocusChange={setIsFocused}
      {...fieldProps}
    />
  );
}
