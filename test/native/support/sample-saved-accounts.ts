import {biller, createdAt} from './sample-records';

export const savedAccount = {
  id: 'saved',
  provider_name: 'Sample Provider',
  customer_name: 'Sample Customer',
  masked_number: 'XXXX 7890',
  last_amount_paise: 29_900,
  last_paid_at: createdAt,
};

export const SAVED_ACCOUNT_CALL_RESULTS = {
  listSavedAccounts: {accounts: [savedAccount], match_count: 1},
  listSavedAccountPlans: {plans: []},
  fetchSavedBill: {
    payable: {
      biller,
      bill: null,
      history: {
        part_payments: [],
        remaining_paise: null,
        unmatched_payments: [],
      },
    },
  },
};
