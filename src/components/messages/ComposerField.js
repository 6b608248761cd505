import { TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';
import { INPUT_TEXT_STYLE } from '../../theme/typography.js';
import IconButton from '../common/IconButton.js';

/** A multiline TextInput beside a round submit button. `accessory` is a control inside the field. */
export default function ComposerField({
  accessory,
  submitIcon,
  submitLabel,
  canSubmit,
  onSubmit,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextInput
          multiline
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, !accessory && styles.fullWidthInput]}
          {...inputProps}
        />
        {accessory}
      </View>
      <IconButton
        icon={submitIcon}
        label={submitLabel}
        size={22}
        color="onPrimary"
        isDisabled={!canSubmit}
        onPress={onSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.gap,
    // Matches the height of a ButtonBar in the adjacent pane.
    paddingVertical: (CONTROL_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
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
  fullWidthInput: { marginRight: SPACING.card },
  submitButton: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.primary },
}));
