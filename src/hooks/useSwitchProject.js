import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useStore } from 'react-redux';
import { waitForState } from '../store/observeState.js';
import { selectProjectSelection, setSelectedProjectId } from '../store/slices/projectSelection.js';

const MEMBERSHIP_TIMEOUT_MS = 5000;

/** Returns a function that selects a project, closes the screens of the previous one and opens a tab. */
export function useSwitchProject() {
  const store = useStore();
  const navigationContainer = use(NavigationContainerRefContext);

  return async function switchProject(projectId, tabName = 'DashboardTab') {
    // The reply that creates a membership can arrive before the snapshot that holds it.
    await waitForState(
      store,
      (state) => selectProjectSelection(state).knownProjectIds.includes(projectId),
      MEMBERSHIP_TIMEOUT_MS,
    );
    store.dispatch(setSelectedProjectId(projectId));
    navigationContainer.dispatch({
      ...CommonActions.reset({ routes: [{ name: tabName }] }),
      target: navigationContainer.getRootState().key,
    });
  };
}
