import { createContext, use, useEffect, useState } from 'react';

export const ToastClearanceContext = createContext(() => {});

/** Returns the `onLayout` handler of a bottom bar. Toasts stay above that bar while `isVisible`. */
export function useToastClearance(isVisible) {
  const setClearance = use(ToastClearanceContext);
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (!isVisible) return undefined;
    setClearance((clearance) => clearance + barHeight);
    return () => setClearance((clearance) => clearance - barHeight);
  }, [barHeight, isVisible, setClearance]);

  return (event) => setBarHeight(event.nativeEvent.layout.height);
}
