import { createContext } from 'react';

/** True inside a bottom sheet, whose own text input tracks the keyboard. */
export const IsInSheetContext = createContext(false);

/** The mounted text inputs of a form by field name, for the keyboard's Next key. */
export const InputRegistryContext = createContext(null);
