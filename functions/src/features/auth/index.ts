import type {authCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {createSessionToken} from '@server/access/sessions';

import {register} from './register';
import {setPin} from './set-pin';

export const authHandlers: Handlers<typeof authCalls> = {
  register,
  setPin,
  getPinStatus: async ({caller}) => ({has_pin: caller.pin_hash !== null}),
  verifyPin: context => createSessionToken(context, context.caller),
};
