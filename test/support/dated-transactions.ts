import {randomUUID} from 'node:crypto';

import {COMPANY_ACCOUNTS} from '@contract';
import {commitAtomically} from '@server/db/commit-atomically';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {executeTransaction} from '@server/money/payments/execute';
import {callPartnerAndSettle} from '@server/money/payments/settle';

import {createServerHelpers} from './server-helpers';

const OUTCOMES = {
  success: {status: 'success', providerRef: '001234567890123456789'},
  pending: {status: 'pending'},
  failed: {status: 'failed', reason: 'declined'},
  reversed: {status: 'reversed', reason: 'account_invalid'},
};

/** Runs the real money engine with the clock fixed at `istTime` (`YYYY-MM-DDTHH:mm`, optionally with seconds). */
export function createEngineAt(server, istTime) {
  const clock = {now: () => Date.parse(`${istTime}+05:30`)};
  const dependencies = {...server.dependencies, clock};
  const {createUser, callAs} = createServerHelpers(dependencies);
  return {
    createUser,
    reportCash: (agent, {id, status}) =>
      callAs(agent.claims, 'reportCash', {transaction_id: id, status}),
    acknowledge: (agent, {id, status}) =>
      callAs(agent.claims, 'acknowledgeTransaction', {
        transaction_id: id,
        status,
      }),
    execute: (agent, {service, status = 'success', ...order}) =>
      executeTransaction(
        {...dependencies, caller: {parent_id: null, ...agent}},
        {
          service,
          clientRef: randomUUID(),
          businessFields: [],
          prepareOrder: async () => ({
            customerNumber: '123450042',
            payload: {},
            submit: async () => OUTCOMES[status],
            ...order,
          }),
        },
      ),
    settle: (transaction, status) =>
      callPartnerAndSettle(
        dependencies,
        transaction,
        'requery',
        async () => OUTCOMES[status],
      ),
    creditTopup: (agent, amountPaise) =>
      commitAtomically(dependencies, commit =>
        postJournal(commit, {
          refType: 'opening',
          refId: randomUUID(),
          legs: [
            createLeg(
              COMPANY_ACCOUNTS.bank,
              `wallet:${agent.id}`,
              amountPaise,
              'topup',
            ),
          ],
        }),
      ),
  };
}

/** ₹1,000 plus a ₹10 charge; the sample slab pays ₹3. */
export const TRANSFER = {
  service: 'dmt',
  amountPaise: 100_000,
  chargePaise: 1000,
};

/** ₹2,500; the sample slab pays ₹10. */
export const WITHDRAWAL = {service: 'aeps_cw', amountPaise: 250_000};

/** ₹299; the sample slab pays ₹5.98. */
export const RECHARGE = {service: 'recharge', amountPaise: 29_900};

/**
 * Gives `agent` `rowCount` balance enquiries that share one `created_at`. An enquiry
 * has no ledger entries, so copies of one need only their daily total to balance.
 */
export async function insertEnquiries(server, agent, istTime, rowCount) {
  const enquiry = await createEngineAt(server, istTime).execute(agent, {
    service: 'aeps_be',
    amountPaise: 0,
  });
  const batch = server.db.batch();
  for (let index = 1; index < rowCount; index++) {
    const id = `${agent.id}_${randomUUID()}`;
    const copy = {...enquiry, id, reference: `KHSAMPLE${index}`};
    batch.set(server.db.doc(`transactions/${id}`), copy);
  }
  batch.update(
    server.db.doc(`dailyTotals/${agent.id}_${istTime.slice(0, 10)}`),
    {
      'services.aeps_be.success.count': rowCount,
    },
  );
  await batch.commit();
}
