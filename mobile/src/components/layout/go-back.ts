import { createContext } from 'react';

/** What a back button does. The app's root provides it, so that shared components need not know the screens. */
export const GoBackContext = createContext<() => void>(() => undefined);
