import {createdAt, transaction} from './sample-records';

export const riskAlert = {
  id: 'alert',
  kind: 'split_withdrawal',
  status: 'open',
  user_ids: ['retailer'],
  transaction_ids: [transaction.id],
  topup_id: null,
  facts: {customer: 'XXXX 2346, Sample Bank'},
  raised_at: createdAt,
};
