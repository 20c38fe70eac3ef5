import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, Fragment, type ReactNode} from 'react';

import type {RouteName, ScreenMap} from '@shared/routes';

import {navigationRef} from './navigation-ref';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  screens: ScreenMap;
  initialRoute: RouteName;
  /** Wraps the stack, inside the navigation context. */
  Wrapper?: ComponentType<{children: ReactNode}>;
}

export function ScreenStack({
  screens,
  initialRoute,
  Wrapper = Fragment,
}: ScreenStackProps) {
  return (
    <NavigationContainer ref={navigationRef} documentTitle={{enabled: false}}>
      <Wrapper>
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
      </Wrapper>
    </NavigationContainer>
  );
}
