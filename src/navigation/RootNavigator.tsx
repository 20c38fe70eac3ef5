import {useIsRestoring} from '@tanstack/react-query';
import {useEffect} from 'react';
import {View} from 'react-native';

import {watchAuthState} from '@api/sign-out';
import {Logo} from '@components/ui';
import {
  authScreens,
  LockOverlay,
  PinScreen,
  ProfileLoader,
} from '@features/auth';
import {useDevices} from '@providers/devices.context';
import {useSessionStage} from '@store/session.store';

import {SCREENS_BY_ROLE} from './screens';
import {ScreenStack} from './ScreenStack';

/** Selects what to show from the sign-in stage. */
export function RootNavigator() {
  const stage = useSessionStage();
  const {files} = useDevices();
  const isRestoring = useIsRestoring();
  // Started after the restore, so that a sign-out wipes the restored history too.
  useEffect(
    () => (isRestoring ? undefined : watchAuthState(files)),
    [isRestoring, files],
  );

  switch (stage) {
    case 'starting':
      return (
        <View className="flex-1 items-center justify-center bg-page">
          <Logo size={96} />
        </View>
      );
    case 'signed_out':
      return <ScreenStack screens={authScreens} initialRoute="SignIn" />;
    case 'needs_pin':
      return <PinScreen />;
    case 'signed_in':
      return (
        <LockOverlay>
          <ProfileLoader>
            {({role}) => (
              <ScreenStack
                screens={SCREENS_BY_ROLE[role]}
                initialRoute="Dashboard"
              />
            )}
          </ProfileLoader>
        </LockOverlay>
      );
  }
}
