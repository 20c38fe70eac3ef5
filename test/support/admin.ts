import {MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {fetchAll} from '@server/db/collection';
import {requeryTransaction} from '@server/money/payments/requery';

/** An admin whose `callWithPin` adds their PIN, and whose `listAudit` returns their own audit records. */
export async function createAdmin(server) {
  const admin = await server.createUser({
    role: 'admin',
    name: 'Sample Admin',
    shop_name: 'Sample Back Office',
  });
  return {
    ...admin,
    callWithPin: (name, input) => admin.call(name, {...input, pin: admin.pin}),
    listAudit: () =>
      fetchAll(server.db.collection('audit').where('actor_id', '==', admin.id)),
  };
}

/** A ₹1,000 withdrawal that is in review because the partner left it pending for 30 minutes. */
export async function createUnansweredWithdrawal(server, agent) {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  const clock = {now: () => transaction.created_at + 30 * MINUTE_MS};
  return requeryTransaction({...server.dependencies, clock}, transaction);
}

/** A successful ₹1,000 withdrawal that is in review because the partner reversed it. */
export async function createContradictedWithdrawal(server, agent) {
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  await server.setPartnerStatus(transaction, 'reversed');
  return requeryTransaction(server.dependencies, transaction);
}

/** Ends the review of `transaction`, whatever its status is by now. */
export async function resolveReviewAs(server, admin, {id}, resolution) {
  const {status} = await server.readDocument(`transactions/${id}`);
  await admin.callWithPin('resolveReview', {
    transaction_id: id,
    expected_status: status,
    resolution,
    reason: 'Sample reason',
  });
}
