import {istDay} from '@contract';

const now = Date.now();
const today = istDay(now);

const causes = {
  dmt: {
    wallet: {debit_paise: 101_000, credit_paise: 0},
    'partner:sample-bank': {debit_paise: 0, credit_paise: 100_000},
    'income:charges': {debit_paise: 0, credit_paise: 1000},
  },
};

export const COMPANY_COLLECTIONS = {
  companyEntries: [
    {
      id: 'entry',
      kind: 'opening_balance',
      partner_id: null,
      amount_paise: 900_000,
      day: today,
      reason: 'Sample note',
      created_at: now,
      cancelled_at: null,
      updated_at: now,
    },
  ],
  journalMonths: [],
  journalTotals: [today, 'all'].map(period => ({id: period, period, causes})),
};

export const COMPANY_CALL_RESULTS = {
  compareBalances: {
    compared_at: now,
    bank_books_paise: 900_000,
    bank: {
      day: today,
      reported_paise: 850_000,
      books_paise: 900_000,
      later_topups_paise: 0,
    },
    partners: [
      {partner_id: 'sample-bank', books_paise: -100_000, status: 'unsupported'},
    ],
  },
};
