import {withSheetHost} from '@components/ui';
import type {ScreenMap} from '@shared/routes';

import {RegisterScreen} from './presentation/screens/RegisterScreen';
import {ResetPasswordScreen} from './presentation/screens/ResetPasswordScreen';
import {SignInScreen} from './presentation/screens/SignInScreen';

export {LockOverlay} from './presentation/components/LockOverlay';
export {ProfileLoader} from './presentation/components/ProfileLoader';
export {PinScreen} from './presentation/screens/PinScreen';

declare module '@shared/routes' {
  interface RouteParams {
    ResetPassword: {mobile: string; isFirstSignIn: boolean};
  }
}

/** Each screen hosts its own sheets, so that start-up does not load their libraries. */
export const authScreens: ScreenMap = {
  SignIn: SignInScreen,
  Register: withSheetHost(RegisterScreen),
  ResetPassword: withSheetHost(ResetPasswordScreen),
};
