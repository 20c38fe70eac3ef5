import {
  saveSampleBill,
  saveSampleSubscriber,
} from '@dev/seed/saved-accounts.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {requeryTransaction} from '@server/money/payments/requery';

/** A saved mobile, and a saved bill account whose payment failed late, so that its bill is still due. */
export async function createSavedAccountRecords(server, owner) {
  const savedMobile = await saveSampleSubscriber(owner, 'recharge');
  await server.setPartnerSwitch(owner, 'next_bill_outcome', 'pending');
  const savedBill = await saveSampleBill(owner);
  const payment = (await server.listTransactions(owner)).find(
    ({service, status}) => service === 'bill' && status === 'pending',
  );
  await server.setPartnerStatus(payment, 'failed');
  await requeryTransaction(server.dependencies, payment);
  const {bill} = (
    await owner.call('fetchSavedBill', {account_id: savedBill.id})
  ).payable;
  return {
    savedBill,
    savedMobile,
    savedMobileKey: {service: 'recharge', account_id: savedMobile.id},
    savedBillPayment: {
      account_id: savedBill.id,
      bill_id: bill.id,
      amount_paise: bill.due_paise,
    },
  };
}

/** The rows of `CALL_TABLE` for saved accounts. */
export const SAVED_ACCOUNT_CALLS = [
  ['listSavedAccounts', 'agents', () => ({service: 'bill', query: 'sample'})],
  ['removeSavedAccount', 'agents', ({savedMobileKey}) => savedMobileKey],
  ['listSavedAccountPlans', 'agents', ({savedMobileKey}) => savedMobileKey],
  [
    'rechargeSavedAccount',
    'agents',
    ({owner, savedMobileKey}) => ({
      ...savedMobileKey,
      ...buildConfirmation(owner),
      amount_paise: 29_900,
    }),
  ],
  ['fetchSavedBill', 'agents', ({savedBill}) => ({account_id: savedBill.id})],
  [
    'paySavedBill',
    'agents',
    ({owner, savedBillPayment}) => ({
      ...savedBillPayment,
      ...buildConfirmation(owner),
    }),
  ],
];
