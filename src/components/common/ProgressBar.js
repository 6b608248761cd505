import { View } from 'react-native';
import { clampNumber } from '../../../domain/numbers.js';
import { TONES } from '../../theme/colors.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';

function formatWidth(ratio) {
  return `${clampNumber(ratio || 0, 0, 1) * 100}%`;
}

/** Decorative: the figure beside it states the value. `projectedRatio` is drawn fainter behind it. */
export default function ProgressBar({ ratio, projectedRatio = 0, tone = 'primary', style }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[TONES[tone].fill];

  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          styles.projected,
          { backgroundColor, width: formatWidth(projectedRatio) },
        ]}
      />
      <View style={[styles.fill, { backgroundColor, width: formatWidth(ratio) }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { position: 'absolute', height: 6, borderRadius: 3 },
  projected: { opacity: 0.35 },
}));
