import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { markInboxSeen } from '../services/inbox.js';
import { selectCanSendAs } from '../store/slices/connection.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useProfile } from './useProfile.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

/**
 * Returns the lastSeenAt from which entries are "New", and advances the stored one while the list
 * is in view and not `isFiltered`, since that one time covers hidden entries too. A visit lasts until
 * the user leaves the tab; a route parameter carries it across a rotation.
 */
export function useInboxVisit({ isListReady, isFiltered, latestEntryId }) {
  const services = useServices();
  const navigation = useNavigation();
  const { userId } = useSession();
  const lastSeenAt = useProfile().data?.lastSeenAt;
  const newSince = useRoute().params?.newSince;
  const isListVisible = useIsScreenVisible() && isListReady;
  const canSend = useSelector((state) => selectCanSendAs(state, userId));
  const canMarkSeen = isListVisible && !isFiltered && canSend && Boolean(newSince);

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
