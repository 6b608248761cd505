import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useCurrentDate } from '../../hooks/useCurrentTime.js';
import { useStartSprint } from '../../hooks/useStartSprint.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import Screen from '../common/Screen.js';
import CloseSprintSheet from './CloseSprintSheet.js';
import SprintActions from './SprintActions.js';
import SprintDashboard from './SprintDashboard.js';

export default function SprintTracker({ sprint, openSprints, closedSprints }) {
  const { navigate } = useNavigation();
  const currentDate = useCurrentDate();
  const canEditSprints = usePermission('sprint.write');
  const [startSprint, isStarting] = useStartSprint(sprint, currentDate);
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
  const openCloseSheet = () => setIsCloseSheetOpen(true);

  const activeSprint = openSprints.find(({ status }) => status === 'active');
  const isPlanned = sprint.status === 'planned';
  const isDue = sprint.status === 'active' && sprint.endDate <= currentDate;
  const managerButtons = [
    isPlanned && {
      label: 'Plan items',
      variant: 'secondary',
      onPress: () => navigate('SprintPlanning', { sprintId: sprint.id }),
    },
    isPlanned &&
      !activeSprint && {
        label: 'Start sprint',
        icon: 'play',
        isLoading: isStarting,
        onPress: startSprint,
      },
    isDue && { label: 'Close sprint', icon: 'checkmark-done', onPress: openCloseSheet },
    openSprints.length === 0 && {
      label: 'New sprint',
      icon: 'add',
      onPress: () => navigate('SprintEditor'),
    },
  ];

  return (
    <Screen
      isWide
      title={sprint.name}
      subtitle={formatDateRange(sprint.startDate, sprint.endDate)}
      actions={<SprintActions sprint={sprint} onCloseSprint={openCloseSheet} />}
      buttons={canEditSprints ? managerButtons : []}
    >
      <SprintDashboard
        sprint={sprint}
        activeSprint={activeSprint}
        closedSprints={closedSprints}
        currentDate={currentDate}
      />
      {isCloseSheetOpen && sprint.status === 'active' && (
        <CloseSprintSheet
          sprint={sprint}
          plannedSprints={openSprints.filter(({ status }) => status === 'planned')}
          onClose={() => setIsCloseSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
