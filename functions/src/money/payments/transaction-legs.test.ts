import {getAgentNetPaise, TRANSACTION_STATUSES} from '@contract';

import {getLegDifference, sumAccountChange} from '../journal/legs';
import {listTransactionLegs} from './transaction-legs';

const ACCOUNTS = [
  'wallet:agent',
  'company:in_transit',
  'partner:bank',
  'income:charges',
  'expense:commission',
];
const ZERO = [0, 0, 0, 0, 0];

/** For each wallet effect, the credit balance of each of `ACCOUNTS` while open and after success. */
const EFFECTS = [
  {
    service: 'dmt',
    amount_paise: 1000,
    charge_paise: 10,
    open: [-1010, 1010, 0, 0, 0],
    success: [-1007, 0, 1000, 10, -3],
  },
  {
    service: 'aeps_cw',
    amount_paise: 1000,
    charge_paise: 0,
    open: ZERO,
    success: [1003, 0, -1000, 0, -3],
  },
  {
    service: 'aeps_ms',
    amount_paise: 0,
    charge_paise: 0,
    open: ZERO,
    success: [3, 0, 0, 0, -3],
  },
];

const STATUS_PAIRS = TRANSACTION_STATUSES.flatMap(from =>
  TRANSACTION_STATUSES.map(to => [from, to]),
);

describe.each(EFFECTS)('$service', ({open, success, ...fields}) => {
  const transaction = {
    ...fields,
    user_id: 'agent',
    partner_id: 'bank',
    commission_paise: 3,
  };
  const balances = {
    initiated: open,
    pending: open,
    success,
    failed: ZERO,
    reversed: ZERO,
  };
  const listLegs = status => listTransactionLegs({...transaction, status});

  test.each(STATUS_PAIRS)(
    'from %s, the posted legs give the balances of %s',
    (from, to) => {
      const legs = getLegDifference(listLegs(from), listLegs(to));
      expect(
        ACCOUNTS.map(
          (account, index) =>
            balances[from][index] + sumAccountChange(legs, account),
        ),
      ).toEqual(balances[to]);
    },
  );

  test.each(TRANSACTION_STATUSES)(
    "the agent's net at %s is that of the wallet's legs",
    status => {
      expect(getAgentNetPaise(transaction, status)).toBe(balances[status][0]);
    },
  );
});
