import { useState } from 'react';
import { useRouteState } from './useRouteState.js';

/**
 * Like useState, but copied to the route's `query` parameter, so that it survives rotation. The
 * input reads the local state, since a parameter updates too late for a controlled input.
 */
export function useSearchText() {
  const [routeText, setRouteText] = useRouteState('query', '');
  const [searchText, setSearchText] = useState(routeText);

  function changeSearchText(text) {
    setSearchText(text);
    setRouteText(text);
  }

  return [searchText, changeSearchText];
}
