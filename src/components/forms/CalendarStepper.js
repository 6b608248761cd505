import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';

/** Shows `text` between Previous and Next buttons for `unit`. `onStep` receives -1 or 1. */
export default function CalendarStepper({ unit, text, hasPrevious, hasNext, onStep, style }) {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        size={20}
        color="primaryText"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="rowTitle" isTabular>
        {text}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        size={20}
        color="primaryText"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
