import { useState } from 'react';
import { useFormField } from './FieldFrame.js';
import TextField from './TextField.js';

function parseInteger(text) {
  return /^[+-]?\d+$/.test(text.trim()) ? Number(text) : null;
}

/** Keeps the typed text and stores its number: null when empty, NaN when `parseText` rejects it. */
export default function NumericField({
  name,
  parseText = parseInteger,
  formatValue = String,
  ...fieldProps
}) {
  const { value, setValue } = useFormField(name);
  const [typedText, setTypedText] = useState('');
  const parseValue = (text) => (text.trim() === '' ? null : (parseText(text) ?? NaN));

  function handleChangeText(text) {
    setTypedText(text);
    setValue(parseValue(text));
  }

  // The value can also be set from outside the field, which replaces the typed text.
  const formattedText = Number.isFinite(value) ? formatValue(value) : '';
  const text = Object.is(parseValue(typedText), value) ? typedText : formattedText;
  return (
    <TextField
      name={name}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}
