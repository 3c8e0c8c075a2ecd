import {createNavigationContainerRef} from '@react-navigation/native';

import type {RootParams} from './routes';

/** For code outside any screen, such as the handler of a refused token. */
export const navigationRef = createNavigationContainerRef<RootParams>();
