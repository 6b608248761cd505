import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';
import { INPUT_TEXT_STYLE } from '../../theme/typography.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchInput({
  placeholder,
  value,
  onChangeText,
  InputComponent = TextInput,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.container, style]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <InputComponent
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
  },
}));
