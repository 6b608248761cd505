import { useCurrentProject } from './useCurrentProject.js';
import { useServices } from './useServices.js';

/** Returns the `{ currency, locale }` that the functions of domain/money.js take. */
export function useMoneyOptions() {
  return { currency: useCurrentProject().currency, locale: useServices().locale };
}
