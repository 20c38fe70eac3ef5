import type {profileCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {changePassword, resetPassword, sendPasswordOtp} from './password';
import {resetPin, sendPinOtp} from './reset-pin';

export const profileHandlers: Handlers<typeof profileCalls> = {
  changePassword,
  sendPasswordOtp,
  resetPassword,
  sendPinOtp,
  resetPin,
};
