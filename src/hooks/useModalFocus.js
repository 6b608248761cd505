import { createContext, use, useEffect } from 'react';
import { focusElement, getLastPressedElement } from '../utils/accessibilityFocus.js';

export const ModalCountContext = createContext(() => {});

/** On unmount, returns the screen reader's focus to the control that was pressed before the mount. */
export function useFocusRestoration() {
  useEffect(() => {
    const openingElement = getLastPressedElement();
    return () => {
      // The screens are exposed again after the next render.
      requestAnimationFrame(() => focusElement(openingElement));
    };
  }, []);
}

/** While mounted, hides the screens from screen readers; then returns focus to the opening control. */
export function useModalFocus() {
  const setModalCount = use(ModalCountContext);
  useFocusRestoration();

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
}
