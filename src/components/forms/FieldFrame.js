import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** Returns `{ value, error, setValue }`. The error shows once the user has tried to submit. */
export function useFormField(name) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  return { value, error: touched ? error : undefined, setValue };
}

/** The label above a control, and its error or hint beneath. */
export default function FieldFrame({ label, labelAction, hint, error, children }) {
  const { hasLargeText } = useLayoutClass();

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAction && (
          <View style={!hasLargeText && styles.overlappingAction}>{labelAction}</View>
        )}
      </View>
      {children}
      {Boolean(error) && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="dangerText" />
          <AppText role="alert" variant="secondary" color="dangerText" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint) && !error && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1 },
  // The action's touch target overlaps the gaps around the label instead of making it taller.
  overlappingAction: { marginVertical: -13 },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  errorText: { flex: 1 },
});
