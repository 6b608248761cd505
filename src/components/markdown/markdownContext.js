import { createContext } from 'react';

/** `{ references, openLink(url) }` of the document that is being rendered. */
export const MarkdownContext = createContext(null);
