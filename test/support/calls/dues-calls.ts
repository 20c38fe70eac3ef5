import {
  buildCollectionInput,
  buildRepaymentInput,
  buildSendInput,
  buildTermsRequestInput,
} from '@dev/seed/dues.seed';

const getPair = ({distributor, owner}) => ({distributor, retailer: owner});

/** The rows of `CALL_TABLE` for money between a distributor and a retailer. */
export const DUES_CALLS = [
  [
    'sendToRetailer',
    'distributors',
    fixture => buildSendInput(getPair(fixture), 10_000, 'credit'),
  ],
  [
    'collectDues',
    'distributors',
    fixture => buildCollectionInput(getPair(fixture), 10_000),
  ],
  [
    'repayDues',
    'agents',
    fixture => buildRepaymentInput(getPair(fixture), 10_000),
  ],
  ['requestTopup', 'agents', () => buildTermsRequestInput(10_000, 'cash')],
];
