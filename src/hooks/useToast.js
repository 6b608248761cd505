import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, isError, actionLabel, onAction })`. */
export function useToast() {
  return use(ToastContext);
}
