import {type QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {type ReactNode, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {type ApiClient, ApiClientContext, createApiClient} from '@/api/apiClient';
import {createQueryClient, useRefetchTriggers} from '@/api/queryClient';
import {type AtomStore, createAtomStore} from '@/atoms/createPersistedAtom';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {DeviceContext, type DeviceServices} from '@/device';
import {connectOfflineCache} from '@/offline/connectOfflineCache';
import {SessionProvider} from '@/session/SessionProvider';
import {type Session, createSession} from '@/session/createSession';
import {createPaperTheme} from '@/theme/libraryThemes';
import {useIsDarkTheme} from '@/theme/useColors';

export interface AppServices {
  device: DeviceServices;
  apiClient: ApiClient;
  queryClient: QueryClient;
  atomStore: AtomStore;
  session: Session;
}

export function createAppServices(device: DeviceServices): AppServices {
  const services = {
    device,
    apiClient: createApiClient(device),
    queryClient: createQueryClient(),
    atomStore: createAtomStore(device.storage),
  };
  connectOfflineCache(services.queryClient, device.storage, services.atomStore);
  return {...services, session: createSession(services)};
}

export function AppProviders({services, children}: {services: AppServices; children: ReactNode}) {
  const isDark = useIsDarkTheme();
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  useRefetchTriggers(services.device.network);

  return (
    <DeviceContext value={services.device}>
      <AtomProvider store={services.atomStore}>
        <ApiClientContext value={services.apiClient}>
          <QueryClientProvider client={services.queryClient}>
            <GestureHandlerRootView style={{flex: 1}}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <PaperProvider theme={paperTheme}>
                    <ErrorBoundary>
                      <SessionProvider session={services.session}>{children}</SessionProvider>
                    </ErrorBoundary>
                  </PaperProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </ApiClientContext>
      </AtomProvider>
    </DeviceContext>
  );
}
