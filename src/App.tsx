import {useState} from 'react';

import {AppProviders, createAppServices} from '@/AppProviders';
import type {DeviceServices} from '@/device';
import {LiveUpdates} from '@/live/LiveUpdates';
import {AppNavigation, type AppNavigationProps} from '@/navigation/AppNavigation';

import '@/theme/global.css';

interface AppProps extends AppNavigationProps {
  device: DeviceServices;
}

export function App({device, ...navigationProps}: AppProps) {
  const [services] = useState(() => createAppServices(device));
  return (
    <AppProviders services={services}>
      <LiveUpdates />
      <AppNavigation {...navigationProps} />
    </AppProviders>
  );
}
