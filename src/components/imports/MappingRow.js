import { StyleSheet } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import ListRow from '../common/ListRow.js';

export default function MappingRow({ setting, onPress }) {
  const { hasLargeText } = useLayoutClass();
  const { title, options, value, unmatchedHint } = setting;
  const valueLabel = options.find((option) => option.value === value)?.label;

  return (
    <ListRow
      aria-label={`${title}: ${valueLabel ?? unmatchedHint ?? 'Choose'}`}
      title={title}
      subtitle={valueLabel ? undefined : unmatchedHint}
      subtitleLineCount={2}
      trailing={
        valueLabel ? (
          <AppText
            color={value === null ? 'textSecondary' : 'primaryText'}
            numberOfLines={2}
            style={hasLargeText ? styles.wrappedValue : styles.value}
          >
            {valueLabel}
          </AppText>
        ) : (
          <Badge label="Choose" tone="warning" />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '48%', textAlign: 'right' },
  wrappedValue: { flexShrink: 1 },
});
