import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Tab from './Tab.js';

/** Switches between views. `options` are `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.value}
            index={index}
            tabCount={options.length}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Tab>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control - 3,
  },
  selected: { backgroundColor: colors.surface },
}));
