import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {AppProviders, type AppServices, createAppServices} from '@/AppProviders';
import {isOnboardedAtom} from '@/atoms/onboardingAtom';
import {AppNavigation} from '@/navigation/AppNavigation';
import {linking} from '@/navigation/linking';
import type {RootParams} from '@/navigation/routes';

import {type FakeApi, type FakeHandler, createFakeApi} from '../fakes/api/createFakeApi';
import {searchHandlers} from '../fakes/api/searchHandlers';
import {type FakeDevice, createFakeDevice} from '../fakes/createFakeDevice';

interface RenderOptions {
  device?: FakeDevice;
  /** Added to the place, city and criteria handlers, over which they take precedence. */
  handlers?: FakeHandler[];
  /** Runs before the first render, for example to set atoms. */
  prepare?: (services: AppServices) => void;
}

interface RenderAppOptions extends RenderOptions {
  /** The screen to open, on top of Home. */
  route?: {[Name in keyof RootParams]: {name: Name; params?: RootParams[Name]}}[keyof RootParams];
  isFirstLaunch?: boolean;
}

export interface RenderedApp extends AppServices {
  device: FakeDevice;
  api: FakeApi;
}

const TestStack = createNativeStackNavigator();

function renderWithServices(element: ReactElement, options: RenderOptions): RenderedApp {
  const {device = createFakeDevice(), handlers = [], prepare} = options;
  const api = createFakeApi([...searchHandlers, ...handlers]);
  const services = createAppServices(device);
  services.apiClient.setConfig({adapter: api.adapter});
  // Garbage collection timers would keep Jest running after the last test.
  const {queries, mutations} = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  prepare?.(services);
  render(<AppProviders services={services}>{element}</AppProviders>);
  return {...services, device, api};
}

/** Renders the whole app on a fake device and the fake API. */
export function renderApp({route, isFirstLaunch, ...options}: RenderAppOptions = {}): RenderedApp {
  const routes = route?.name === 'Tabs' ? [route] : route && [{name: 'Tabs'}, route];
  return renderWithServices(
    <AppNavigation initialState={routes && {routes}} linking={routes ? undefined : linking} />,
    {
      ...options,
      prepare: services => {
        if (!isFirstLaunch) {
          services.atomStore.set(isOnboardedAtom, true);
        }
        options.prepare?.(services);
      },
    },
  );
}

/** Renders one component as the only screen of a stack. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}): RenderedApp {
  return renderWithServices(
    <NavigationContainer>
      <TestStack.Navigator screenOptions={{headerShown: false}}>
        <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
      </TestStack.Navigator>
    </NavigationContainer>,
    options,
  );
}
