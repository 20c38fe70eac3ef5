import type {billsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {getBiller} from './account';
import {fetchBill} from './fetch-bill';
import {getBillHistory} from './get-bill-history';
import {payBill} from './pay-bill';
import {searchBillers} from './search-billers';

export const billsHandlers: Handlers<typeof billsCalls> = {
  searchBillers,
  getBiller,
  fetchBill,
  getBillHistory,
  payBill,
};
