import type {billsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {getBiller} from './account';
import {getBillComplaint, raiseBillComplaint} from './complaints';
import {fetchBill} from './fetch-bill';
import {getBillHistory} from './get-bill-history';
import {payBill} from './pay-bill';
import {fetchSavedBill, paySavedBill} from './saved-bills';
import {searchBillers} from './search-billers';

export const billsHandlers: Handlers<typeof billsCalls> = {
  searchBillers,
  getBiller,
  fetchBill,
  getBillHistory,
  payBill,
  fetchSavedBill,
  paySavedBill,
  raiseBillComplaint,
  getBillComplaint,
  getBillSystem: async ({partners: {bills}}) => ({
    marks: (await bills?.getMarks?.()) ?? null,
    takes_complaints: bills?.complaints !== undefined,
  }),
};
