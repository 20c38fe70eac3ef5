import type {downlineCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {addRetailer} from './add-retailer';
import {decideKyc, resubmitKyc} from './kyc';
import {setUserStatus} from './set-user-status';
import {getDownlineVolumes} from './volumes';

export const downlineHandlers: Handlers<typeof downlineCalls> = {
  addRetailer,
  decideKyc,
  getDownlineVolumes,
  resubmitKyc,
  setUserStatus,
};
