import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import {
  type NativeStackScreenProps,
  createNativeStackNavigator,
} from '@react-navigation/native-stack';

import type {CorrectionRouteParams} from './correctionRoutes';
import type {EventRouteParams} from './eventRoutes';
import type {MemberRouteParams} from './memberRoutes';
import type {PlaceRouteParams} from './placeRoutes';
import type {SearchRouteParams} from './searchRoutes';

export type TabParams = {
  Home: undefined;
  Events: undefined;
  News: undefined;
  Saved: undefined;
  Profile: undefined;
};

export type RootParams = SearchRouteParams &
  PlaceRouteParams &
  MemberRouteParams &
  EventRouteParams &
  CorrectionRouteParams & {Tabs: NavigatorScreenParams<TabParams> | undefined};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export const Stack = createNativeStackNavigator<RootParams>();
export const Tab = createBottomTabNavigator<TabParams>();

declare global {
  namespace ReactNavigation {
    /** Types every `useNavigation()` call. */
    interface RootParamList extends RootParams {}
  }
}
