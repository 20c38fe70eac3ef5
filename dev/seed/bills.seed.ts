import {randomUUID} from 'node:crypto';

import type {BillAccount, CallInput} from '@contract';

import {generateDigits} from '../partners/network';
import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

const COMPLAINT_DAY_INDEX = 6;

/** A new electricity account, whose bill nobody has paid. */
export function buildBillAccount(): BillAccount {
  return {
    biller_id: 'electricity-1',
    values: [generateDigits(12)],
    customer_mobile: '8123456789',
  };
}

/** Fetches the bill of `account` and returns the `payBill` input that pays it in full. */
export async function prepareBillPayment(
  agent: SampleUser,
  account = buildBillAccount(),
): Promise<CallInput<'payBill'>> {
  const {bill} = await agent.call('fetchBill', account);
  if (!bill) throw new Error(`Nothing is due at biller ${account.biller_id}`);
  return {
    ...account,
    client_ref: randomUUID(),
    pin: agent.pin,
    bill_id: bill.id,
    amount_paise: bill.due_paise,
  };
}

export const billsSeed: FeatureSeed = {
  async seedDay({retailer}, dayIndex) {
    if (dayIndex % 7 !== 6) return;
    const {transaction} = await retailer.call(
      'payBill',
      await prepareBillPayment(retailer),
    );
    if (dayIndex === COMPLAINT_DAY_INDEX) {
      await retailer.call('raiseBillComplaint', {
        transaction_id: transaction.id,
        type: 'account_not_updated',
        description: 'Sample complaint',
      });
    }
  },
};
