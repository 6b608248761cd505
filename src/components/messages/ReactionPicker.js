import { View } from 'react-native';
import { REACTION_LABELS } from '../../../domain/reactions.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

export default function ReactionPicker({ selectedEmojis, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Object.entries(REACTION_LABELS).map(([emoji, label]) => {
        const isSelected = selectedEmojis.includes(emoji);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange({ emoji, isSelected: !isSelected })}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText variant="detailTitle" allowFontScaling={false}>
                {emoji}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    paddingBottom: SPACING.gap,
  },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 5 },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
