import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildPriorTaxInput} from '@dev/seed/tax.seed';

/** Sets what `agent` was paid and had withheld outside the app. By default, 2% of further commission is withheld. */
export function setPriorTax(server, admin, agent, sums = undefined) {
  return admin.call(
    'setPriorTax',
    buildPriorTaxInput(admin, agent, server.clock.now(), sums),
  );
}

/** A ₹500 recharge, whose commission under the sample slabs is ₹10. */
export async function earnCommission(agent) {
  return (await agent.call('recharge', buildRechargeInput(agent.pin, 50_000)))
    .transaction;
}

/** Changes the partner's answer to `status`, and returns the transaction after an admin has asked about it. */
export async function changePartnerAnswer(server, admin, transaction, status) {
  await server.setPartnerStatus(transaction, status);
  return (
    await admin.call('requeryTransaction', {transaction_id: transaction.id})
  ).transaction;
}
