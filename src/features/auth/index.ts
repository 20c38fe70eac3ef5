import type {ScreenMap} from '@shared/routes';

import {RegisterScreen} from './presentation/screens/RegisterScreen';
import {SignInScreen} from './presentation/screens/SignInScreen';

export {LockOverlay} from './presentation/components/LockOverlay';
export {ProfileLoader} from './presentation/components/ProfileLoader';
export {PinScreen} from './presentation/screens/PinScreen';

export const authScreens: ScreenMap = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
};
