import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DOC_TYPE_DETAILS } from '../../config/docs.js';
import { SPACING } from '../../theme/metrics.js';
import { listOptions } from '../../utils/options.js';
import ScrollContent from '../common/ScrollContent.js';
import ChoiceField from '../forms/ChoiceField.js';
import { useFormField } from '../forms/FieldFrame.js';
import TextField from '../forms/TextField.js';
import DocBodyField from './DocBodyField.js';

/** While the keyboard is open for the body, the other fields give it their space. */
export default function DocFields() {
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const titleError = useFormField('title').error;
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && !titleError;

  return (
    <ScrollContent style={styles.content}>
      <View style={isBodyExpanded ? styles.hidden : styles.details}>
        <TextField name="title" label="Title" placeholder="What is this doc about?" isWrapping />
        <ChoiceField name="type" label="Type" options={listOptions(DOC_TYPE_DETAILS)} />
      </View>
      <DocBodyField
        isFocused={isBodyFocused}
        isExpanded={isBodyExpanded}
        onFocusChange={setIsBodyFocused}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.card, paddingBottom: SPACING.gap },
  details: { gap: SPACING.card },
  hidden: { display: 'none' },
});
