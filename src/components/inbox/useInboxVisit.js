import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { markInboxSeen } from '../../services/inbox.js';
import { selectCanSendAs } from '../../store/slices/connection.js';

/** A list pane stays visible while its detail has the focus, so it follows its tab. */
function useIsScreenVisible() {
  const screenNavigation = useNavigation();
  const navigation =
    useScreenFrame().pane === 'list' ? screenNavigation.getParent() : screenNavigation;
  const subscribeToFocus = useCallback(
    (onChange) => {
      const unsubscribeFunctions = ['focus', 'blur'].map((type) =>
        navigation.addListener(type, onChange),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, navigation.isFocused);
  return useIsInForeground() && isFocused;
}

/**
 * Returns the lastSeenAt from which entries are "New", and advances the stored one while the list
 * is in view. A visit lasts until the user leaves the tab; a route parameter carries it across a
 * rotation.
 */
export function useInboxVisit({ isListReady, latestEntryId }) {
  const services = useServices();
  const navigation = useNavigation();
  const { userId } = useSession();
  const lastSeenAt = useProfile().data?.lastSeenAt;
  const newSince = useRoute().params?.newSince;
  const isListVisible = useIsScreenVisible() && isListReady;
  const canSend = useSelector((state) => selectCanSendAs(state, userId));
  const canMarkSeen = isListVisible && canSend && Boolean(newSince);

  useEffect(() => {
    if (isListVisible && lastSeenAt && !newSince) navigation.setParams({ newSince: lastSeenAt });
  }, [isListVisible, lastSeenAt, navigation, newSince]);

  useEffect(
    () =>
      navigation
        .getParent()
        .addListener('blur', () => navigation.setParams({ newSince: undefined })),
    [navigation],
  );

  useEffect(() => {
    if (!canMarkSeen) return;
    // After a failure the entries stay new, and the next visit tries again.
    markInboxSeen(services, userId).catch((error) =>
      console.warn(`lastSeenAt update failed: ${error.message}`),
    );
  }, [canMarkSeen, latestEntryId, services, userId]);

  return newSince ?? lastSeenAt;
}
