import './global.css';

import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from '@components/ui';
import {RootNavigator} from '@navigation/RootNavigator';
import {DevicesContext} from '@providers/devices.context';
import {ServerDataProvider} from '@providers/ServerDataProvider';
import type {Devices} from '@services/devices';

/** The whole app. The entry file initialises Firebase and chooses the devices. */
export function App({devices}: {devices: Devices}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <DevicesContext value={devices}>
          <ServerDataProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </ServerDataProvider>
        </DevicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
