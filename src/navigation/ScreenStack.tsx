import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {RouteName, ScreenMap} from '@shared/routes';

import {navigationRef} from './navigation-ref';

const Stack = createNativeStackNavigator();

/** A stack of `screens`. Sheets render above it, inside its contexts. */
export function ScreenStack({
  screens,
  initialRoute,
}: {
  screens: ScreenMap;
  initialRoute: RouteName;
}) {
  return (
    <NavigationContainer ref={navigationRef} documentTitle={{enabled: false}}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName={initialRoute}
          screenOptions={{headerShown: false}}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
