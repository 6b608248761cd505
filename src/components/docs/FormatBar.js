import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

const FORMAT_BUTTONS = [
  { formatName: 'heading', label: 'Heading', letter: 'H' },
  { formatName: 'bold', label: 'Bold', letter: 'B' },
  { formatName: 'list', label: 'Bulleted list', icon: 'list-outline' },
  { formatName: 'task', label: 'Task list', icon: 'checkbox-outline' },
  { formatName: 'code', label: 'Code', icon: 'code-slash-outline' },
  { formatName: 'link', label: 'Link', icon: 'link-outline' },
];

/** `onFormat` receives a key of MARKDOWN_FORMATS. */
export default function FormatBar({ onFormat }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {FORMAT_BUTTONS.map(({ formatName, label, letter, icon }) => (
        <Touchable
          key={formatName}
          aria-label={label}
          onPress={() => onFormat(formatName)}
          style={styles.button}
        >
          {icon ? (
            <Icon name={icon} />
          ) : (
            <AppText variant="header" allowFontScaling={false}>
              {letter}
            </AppText>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
