import {SheetHost, Splash} from '@components/ui';
import {
  authScreens,
  LockOverlay,
  PinScreen,
  ProfileLoader,
} from '@features/auth';
import {useSessionStage} from '@store/session.store';

import {SCREENS_BY_ROLE} from './screens';
import {ScreenStack} from './ScreenStack';

/** Selects what to show from the sign-in stage. */
export function RootNavigator() {
  switch (useSessionStage()) {
    case 'starting':
      return <Splash />;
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
                Wrapper={SheetHost}
              />
            )}
          </ProfileLoader>
        </LockOverlay>
      );
  }
}
