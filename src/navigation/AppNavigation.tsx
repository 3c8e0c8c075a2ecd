import {
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {isOnboardedAtom} from '@/atoms/onboardingAtom';
import {createNavigationTheme} from '@/theme/libraryThemes';
import {useIsDarkTheme} from '@/theme/useColors';

import {MainTabs} from './MainTabs';
import {correctionScreens} from './correctionRoutes';
import {eventScreens} from './eventRoutes';
import {memberScreens} from './memberRoutes';
import {navigationRef} from './navigationRef';
import {placeScreens} from './placeRoutes';
import {type RootParams, Stack} from './routes';
import {searchScreens} from './searchRoutes';

/**
 * These look modal but are ordinary cards. iOS presents a native modal and a sheet from the same
 * view controller, and drops the change of one that starts during the transition of the other.
 */
const MODAL_ROUTE_NAMES: (keyof RootParams)[] = ['SignIn', 'EditName', 'ReviewEditor'];

export interface AppNavigationProps {
  linking?: LinkingOptions<RootParams>;
  initialState?: InitialState;
}

export function AppNavigation(props: AppNavigationProps) {
  const isDark = useIsDarkTheme();
  const theme = useMemo(() => createNavigationTheme(isDark), [isDark]);
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useAtomValue(isOnboardedAtom);

  function getAnimation(routeName: keyof RootParams) {
    if (isMotionReduced) {
      return 'none';
    }
    return MODAL_ROUTE_NAMES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} {...props}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={({route}) => ({headerShown: false, animation: getAnimation(route.name)})}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {searchScreens}
        {placeScreens}
        {memberScreens}
        {eventScreens}
        {correctionScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
