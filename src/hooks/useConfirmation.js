import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
