import {createdAt} from './sample-records';

export const duesPair = {lender_id: 'distributor', user_id: 'retailer'};

export const DUES_COLLECTIONS = {
  dues: [
    {
      ...duesPair,
      id: 'distributor_retailer',
      lender: {name: 'Sample Distributor', shop_name: 'Sample Lender Store'},
      borrower: {name: 'Sample Retailer', shop_name: 'Sample Borrower Store'},
      due_paise: 432_100,
      last_seq: 1,
      updated_at: createdAt,
    },
  ],
  duesEntries: [
    {
      ...duesPair,
      id: 'loan',
      seq: 1,
      kind: 'lent',
      amount_paise: 432_100,
      due_after_paise: 432_100,
      at: createdAt,
    },
  ],
};
