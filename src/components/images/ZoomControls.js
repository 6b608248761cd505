import { StyleSheet, View } from 'react-native';
import IconButton from '../common/IconButton.js';
import TextButton from '../common/TextButton.js';

const ZOOM_STEP_FACTOR = 2;

export default function ZoomControls({ scale, maxScale, onZoom }) {
  const percentage = `${Math.round(scale * 100)}%`;

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="Zoom out"
        size={22}
        color="terminalText"
        isDisabled={scale <= 1}
        onPress={() => onZoom(scale / ZOOM_STEP_FACTOR)}
      />
      <TextButton
        aria-label={`${percentage}, reset zoom`}
        label={percentage}
        color="terminalText"
        onPress={() => onZoom(1)}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        size={22}
        color="terminalText"
        isDisabled={scale >= maxScale}
        onPress={() => onZoom(scale * ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
