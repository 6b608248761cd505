import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** Returns `{ value, error, setValue }`. The error shows once the user has tried to submit. */
export function useFormField(name) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return { value, error: touched ? error : undefined, setValue };
}

/** The label above a control, and its error or hint beneath. */
export default function FieldFrame({ label, labelAction, hint, error, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAction && <View style={styles.labelAction}>{labelAction}</View>}
      </View>
      {children}
      {Boolean(error) && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="dangerText" style={styles.errorIcon} />
          <AppText role="alert" variant="secondary" color="dangerText" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint) && !error && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

// The action's touch target overlaps the gaps around the label instead of making it taller.
const ACTION_OVERLAP = 13;

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: ACTION_OVERLAP },
  label: { flexGrow: 1, flexShrink: 1 },
  labelAction: { marginVertical: -ACTION_OVERLAP },
  errorRow: { flexDirection: 'row', gap: 5 },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
});
