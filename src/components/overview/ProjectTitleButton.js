import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import ProjectPickerSheet from '../projects/ProjectPickerSheet.js';

export default function ProjectTitleButton() {
  const { name } = useCurrentProject();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${name}, switch project`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="tabTitle" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {isPickerOpen && (
        <ProjectPickerSheet tabName="DashboardTab" onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
