import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import ProjectPickerSheet from '../projects/ProjectPickerSheet.js';

const MAX_WIDTH_RATIO = 0.45;

export default function ProjectPill() {
  const styles = useStyles();
  const { name } = useCurrentProject();
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${name}, switch project`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.target, { maxWidth: width * MAX_WIDTH_RATIO }]}
      >
        <View style={styles.pill}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </View>
      </Touchable>
      {isPickerOpen && (
        <ProjectPickerSheet tabName="WorkspaceTab" onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: SPACING.gap },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
