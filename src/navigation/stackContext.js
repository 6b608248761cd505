import { createContext } from 'react';

/** `{ tab, routes }` of the stack that holds the screen. */
export const StackContext = createContext(null);
