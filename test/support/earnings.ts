import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {requeryTransaction} from '@server/money/payments/requery';

/** The distributor's share of `sendRecharge` under the sample slabs: 0.3% of ₹1,000. */
export const SHARE_PAISE = 300;

export async function sendRecharge(retailer, amountPaise = 100_000) {
  const {transaction} = await retailer.call(
    'recharge',
    buildRechargeInput(retailer.pin, amountPaise),
  );
  return transaction;
}

export async function sendPendingRecharge(server, retailer) {
  await server.setPartnerSwitch(retailer, 'next_recharge_outcome', 'pending');
  return sendRecharge(retailer);
}

/** Sets the partner's answer for `transaction`, and re-queries it. */
export async function settleAs(server, transaction, status) {
  await server.setPartnerStatus(transaction, status);
  return requeryTransaction(server.dependencies, transaction);
}

export function moveToCompany(admin, retailer) {
  return admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: retailer.id,
    reason: 'Sample reason',
  });
}
