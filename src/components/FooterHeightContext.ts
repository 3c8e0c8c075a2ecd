import {createContext} from 'react';

/** How much of the screen's footer stands above an open keyboard, in points. */
export const FooterHeightContext = createContext(0);
