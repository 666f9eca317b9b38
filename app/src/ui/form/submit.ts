import { createContext } from 'react';

/** Sends the form around a control, as Enter does in a browser. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
