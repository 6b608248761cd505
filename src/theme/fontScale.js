import { createContext } from 'react';

/** Limits how far the system's text size enlarges every AppText inside the provider. */
export const MaxFontScaleContext = createContext(Infinity);
