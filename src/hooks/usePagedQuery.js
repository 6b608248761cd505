import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getQueryKey } from '../services/queries/descriptors.js';
import { useLiveQueries } from './useLiveQuery.js';
import { useScreenFrame } from './useScreenFrame.js';

const DEFAULT_PAGE_SIZE = 40;

/** A live query whose limit doubles with each `loadMore`, which keeps total reads linear. */
export function usePagedQuery(descriptor, pageSize = DEFAULT_PAGE_SIZE) {
  const navigation = useNavigation();
  const { pane } = useScreenFrame();
  const queryKey = getQueryKey(descriptor);
  const [paging, setPaging] = useState(null);
  const { limit, previousLimit } = paging?.queryKey === queryKey ? paging : { limit: pageSize };

  const [result, previousResult] = useLiveQueries([
    descriptor && { ...descriptor, limit },
    previousLimit ? { ...descriptor, limit: previousLimit } : null,
  ]);
  // The previous page stays on screen until the longer one arrives.
  if (previousLimit && result.status === 'ready') setPaging({ queryKey, limit });
  const hasMore = Boolean(previousLimit) || result.data?.length >= limit;

  function loadMore() {
    // A covered list measures as empty, and would reach its end again after every page.
    const isVisible = pane === 'list' || navigation.isFocused();
    if (isVisible && hasMore && !previousLimit) {
      setPaging({ queryKey, limit: limit * 2, previousLimit: limit });
    }
  }

  return {
    ...(previousLimit ? previousResult : result),
    hasMore,
    isLoadingMore: Boolean(previousLimit) && result.status === 'loading',
    loadMore,
  };
}
