import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useCurrentDate } from '../../hooks/useCurrentTime.js';
import { useStartSprint } from '../../hooks/useStartSprint.js';
import { formatDateRange } from '../../utils/dateFormat.js';
import Notice from '../common/Notice.js';
import Screen from '../common/Screen.js';
import CloseSprintSheet from './CloseSprintSheet.js';
import SprintActions from './SprintActions.js';
import SprintCharts from './SprintCharts.js';
import SprintItemList from './SprintItemList.js';
import SprintNotice from './SprintNotice.js';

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
      title={sprint.name}
      subtitle={formatDateRange(sprint.startDate, sprint.endDate)}
      actions={<SprintActions sprint={sprint} onCloseSprint={openCloseSheet} />}
      buttons={canEditSprints ? managerButtons : []}
    >
      <SprintItemList
        sprint={sprint}
        header={
          <>
            <SprintNotice sprint={sprint} activeSprint={activeSprint} currentDate={currentDate} />
            <SprintCharts sprint={sprint} closedSprints={closedSprints} currentDate={currentDate} />
            {Boolean(sprint.goal) && (
              <Notice tone="primary" icon="flag-outline" message={`Goal: ${sprint.goal}`} />
            )}
          </>
        }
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
