import './global.css';

import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {queryClient} from '@api/query-client';
import {ErrorBoundary} from '@components/ui';
import {RootNavigator} from '@navigation/RootNavigator';
import {DevicesContext} from '@providers/devices.context';
import type {Devices} from '@services/devices';
import {StartupGate} from '@startup/StartupGate';

interface AppProps {
  devices: Devices;
  /** The result of `startApp`. */
  waitForStartup(): Promise<void>;
}

/** The whole app. The entry file chooses the devices and the Firebase project. */
export function App({devices, waitForStartup}: AppProps) {
  return (
    <SafeAreaProvider>
      <StatusBar barStyle="dark-content" />
      <DevicesContext value={devices}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <StartupGate waitForStartup={waitForStartup}>
              <RootNavigator />
            </StartupGate>
          </ErrorBoundary>
        </QueryClientProvider>
      </DevicesContext>
    </SafeAreaProvider>
  );
}
