import { createContext } from 'react';

/** True while the lock's privacy cover is shown. A native modal must hide its own content: Android draws it above the cover. */
export const CoveredContext = createContext(false);
