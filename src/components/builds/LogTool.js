import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

/** A button of the log's toolbar, or a switch if `isChecked` is given. */
export default function LogTool({ icon, label, isChecked, onPress }) {
  const color = isChecked ? 'primaryText' : 'terminalTextSecondary';
  const switchProps = isChecked !== undefined && { role: 'switch', 'aria-checked': isChecked };

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool} {...switchProps}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
});
