import {
  buildCollectionInput,
  buildRepaymentInput,
  buildSendInput,
  buildTermsRequestInput,
  sendOnCredit,
} from '@dev/seed/dues.seed';

const getPair = ({distributor, owner}) => ({distributor, retailer: owner});

export async function createDuesRecords(users) {
  const pair = getPair(users);
  await sendOnCredit(pair, 50_000);
  return {
    collectedEntry: await pair.distributor.call(
      'collectDues',
      buildCollectionInput(pair, 10_000),
    ),
  };
}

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
    'undoCollection',
    'distributors',
    ({distributor, collectedEntry}) => ({
      pin: distributor.pin,
      entry_id: collectedEntry.id,
    }),
  ],
  [
    'repayDues',
    'agents',
    fixture => buildRepaymentInput(getPair(fixture), 10_000),
  ],
  ['requestTopup', 'agents', () => buildTermsRequestInput(10_000, 'cash')],
];
