import type {ScreenMap} from '@shared/routes';

import {ChangePasswordScreen} from './presentation/screens/ChangePasswordScreen';
import {ChangePinScreen} from './presentation/screens/ChangePinScreen';
import {ContactDetailsScreen} from './presentation/screens/ContactDetailsScreen';
import {DeleteAccountScreen} from './presentation/screens/DeleteAccountScreen';
import {ProfileScreen} from './presentation/screens/ProfileScreen';
import {VerifyMobileScreen} from './presentation/screens/VerifyMobileScreen';

declare module '@shared/routes' {
  interface RouteParams {
    ContactDetails: undefined;
    ChangePassword: undefined;
    ChangePin: undefined;
    DeleteAccount: undefined;
  }
}

export const profileScreens: ScreenMap = {
  Profile: ProfileScreen,
  ContactDetails: ContactDetailsScreen,
  ChangePassword: ChangePasswordScreen,
  ChangePin: ChangePinScreen,
  DeleteAccount: DeleteAccountScreen,
  VerifyMobile: VerifyMobileScreen,
};
