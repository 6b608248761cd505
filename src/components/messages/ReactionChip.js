import { REACTION_LABELS } from '../../../domain/reactions.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import Badge from '../common/Badge.js';
import Touchable from '../common/Touchable.js';

export default function ReactionChip({ emoji, count, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${REACTION_LABELS[emoji]}, ${count}`}
      disabled={!onPress}
      onPress={onPress}
      style={styles.target}
    >
      <Badge
        label={`${emoji} ${count}`}
        tone={isSelected ? 'primary' : 'neutral'}
        style={[styles.badge, isSelected && styles.selected]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 9,
  },
  badge: { borderWidth: 1, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
}));
