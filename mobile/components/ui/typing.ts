import { createContext } from 'react';

/** Text fields call this as they are typed in, so that a dialog around them knows what closing it would lose. */
export const TypingContext = createContext<() => void>(() => undefined);
