import { useCallback } from 'react';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

export const LINK_ERROR_TOAST = { message: 'This link can’t be opened.', isError: true };

/** Returns a function that opens a URL outside the app, and shows a failure as a toast. */
export function useOpenUrl() {
  const { device } = useServices();
  const showToast = useToast();
  return useCallback(
    (url) => device.openUrl(url).catch(() => showToast(LINK_ERROR_TOAST)),
    [device, showToast],
  );
}
