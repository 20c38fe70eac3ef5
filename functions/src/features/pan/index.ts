import type {panCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {checkPanApplication} from './check-application';
import {submitPan} from './submit-pan';

export const panHandlers: Handlers<typeof panCalls> = {
  submitPan,
  checkPanApplication,
};
