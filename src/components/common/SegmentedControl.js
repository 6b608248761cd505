import { View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Tab from './Tab.js';

/** Switches between views. `options` are `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  // Equal widths would break the words of large text.
  const flexBasis = useLayoutClass().hasLargeText ? 'auto' : 0;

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
            style={[styles.target, { flexBasis }]}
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
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control - 3,
  },
  selected: { backgroundColor: colors.surface },
}));
