import type {companyCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {getCompanyCsv} from './company-csv';
import {compareBalances} from './compare-balances';
import {cancelCompanyEntry, recordCompanyEntry} from './entries';

export const companyHandlers: Handlers<typeof companyCalls> = {
  compareBalances,
  recordCompanyEntry,
  cancelCompanyEntry,
  getCompanyCsv,
};
