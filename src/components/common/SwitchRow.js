import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import ListRow from './ListRow.js';

/** A tap anywhere on the row toggles its switch. Screen readers use the switch itself. */
export default function SwitchRow({ title, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitleLineCount={4}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          // The native Switch, unlike View, does not translate aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onPrimary}
          activeThumbColor={colors.onPrimary}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
      {...rowProps}
    />
  );
}
