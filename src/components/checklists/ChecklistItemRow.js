import { View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import Touchable from '../common/Touchable.js';

/** `checkedCaption` says who checked the item, and when. */
export default function ChecklistItemRow({
  item,
  checkedCaption,
  isEditable,
  onToggle,
  onOpenMenu,
}) {
  const styles = useStyles();
  const Checkbox = isEditable ? Touchable : View;
  const checkboxProps = isEditable
    ? { onPress: onToggle }
    : { accessible: true, 'aria-disabled': true };

  return (
    <View style={styles.row}>
      <Checkbox
        role="checkbox"
        aria-checked={item.checked}
        style={styles.checkbox}
        {...checkboxProps}
      >
        <Icon
          name={item.checked ? 'checkbox' : 'square-outline'}
          size={24}
          color={item.checked ? 'success' : 'inputBorder'}
        />
        <View style={styles.text}>
          <AppText>{item.text}</AppText>
          {checkedCaption && <AppText variant="secondary">{checkedCaption}</AppText>}
          {item.note !== '' && (
            <View style={styles.note}>
              <AppText variant="secondary" color="text">
                {item.note}
              </AppText>
            </View>
          )}
        </View>
      </Checkbox>
      {isEditable && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${item.text}`}
          size={18}
          color="textSecondary"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: SPACING.card },
  checkbox: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingLeft: SPACING.card,
    paddingVertical: 11,
  },
  text: { flex: 1, paddingTop: 2 },
  note: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.iconBox,
    backgroundColor: colors.surfaceMuted,
  },
  menuButton: { marginTop: 2, marginRight: -10 },
}));
