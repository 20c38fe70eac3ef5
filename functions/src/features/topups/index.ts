import type {topupsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {findUtrRejection} from '@server/money/utr-rejections';

import {approveMatchedTopups} from './approve-matched-topups';
import {approveTopup} from './approve-topup';
import {checkQrTopup} from './check-qr';
import {getTopupDistributor} from './distributor';
import {cancelTopup, fetchOwnTopup} from './own-topup';
import {requestTopup} from './request-topup';
import {sendToRetailer} from './send-to-retailer';

export const topupsHandlers: Handlers<typeof topupsCalls> = {
  getTopupDistributor,
  requestTopup,
  approveTopup,
  approveMatchedTopups,
  cancelTopup,
  sendToRetailer,

  getUtrRejection: (context, {utr}) =>
    commitAtomically(context, async commit => ({
      rejection: await findUtrRejection(commit, utr),
    })),

  async checkTopup(context, {topup_id}) {
    return checkQrTopup(context, await fetchOwnTopup(context, topup_id));
  },
};
