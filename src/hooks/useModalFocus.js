import { createContext, use, useEffect } from 'react';
import { focusElement, getLastPressedElement } from '../utils/accessibilityFocus.js';

export const ModalCountContext = createContext(() => {});

/** While mounted, hides the screens from screen readers; then returns focus to the opening control. */
export function useModalFocus() {
  const setModalCount = use(ModalCountContext);

  useEffect(() => {
    const openingElement = getLastPressedElement();
    setModalCount((count) => count + 1);
    return () => {
      setModalCount((count) => count - 1);
      // The screens are exposed again after the next render.
      requestAnimationFrame(() => focusElement(openingElement));
    };
  }, [setModalCount]);
}
