import { createContext, use } from 'react';

export const ScreenFrameContext = createContext({ pane: 'single', hasTabBar: false });

/**
 * Describes where the screen is shown:
 * - `pane`: `single`, or `list` or `detail` on a tablet in landscape
 * - `hasTabBar`, and `goBack` if the header has a back button
 * - for list routes, `openDetail(routeName, params)` and the open detail's `selectedParams`
 */
export function useScreenFrame() {
  return use(ScreenFrameContext);
}
