import { useState } from 'react';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import FieldFrame from './FieldFrame.js';
import { useInputStyles } from './useInputStyles.js';

/** A field that shows `valueText` and opens the sheet that `renderSheet(closeSheet)` returns. */
export default function PickerField({
  label,
  hint,
  error,
  valueText,
  placeholder = 'Choose',
  leading,
  icon = 'chevron-down',
  isDisabled,
  renderSheet,
}) {
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        accessibilityHint={error}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.box, isDisabled && styles.locked, error && styles.invalid]}
      >
        {leading}
        <AppText color={valueText && !isDisabled ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={isDisabled ? 'lock-closed-outline' : icon} size={18} color="textSecondary" />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}
