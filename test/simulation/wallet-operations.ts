import {randomUUID} from 'node:crypto';

import {generateDigits} from '@dev/partners/network';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';

import {DISTRIBUTOR_FUNDING} from './dues-operations';

const COUPON_VALUE_PAISE = 10_000;

const pickAmountPaise = random => random.getInteger(100, 4000) * 100;

/** A manual top-up with `input`, and its approver's `decision`. */
export function prepareDeposit({world, agent, random}, input, decision) {
  const isCompanyPaid = input.payee === 'company';
  const approver = isCompanyPaid
    ? random.pickItem(world.admins)
    : world.distributor;
  const approval = {
    ...buildConfirmation(approver),
    decision,
    reason: 'Simulated',
  };
  return {
    invoke: () => agent.call('requestTopup', input),
    async invokeSecondStep({id}) {
      await approver.call('approveTopup', {...approval, topup_id: id});
      if (decision !== 'approved') return;
      world.model.recordMovement(input.client_ref, {
        cause: 'topup',
        from: isCompanyPaid ? 'company:bank' : `agent:${approver.id}`,
        to: `agent:${agent.id}`,
        amountPaise: input.amount_paise,
      });
    },
  };
}

/** A payout of `amountPaise`. If it is queued, `decision` is an admin's, or `cancelled` by the agent. */
export function preparePayout({world, agent, random}, amountPaise, decision) {
  const admin = random.pickItem(world.admins);
  const input = {...buildConfirmation(agent), amount_paise: amountPaise};
  const completion = {
    ...buildConfirmation(admin),
    decision,
    utr: generateDigits(16),
    reason: 'Simulated',
  };
  world.model.payouts.addRequest(agent.id, input.client_ref, amountPaise);
  let isClaimed = false;
  return {
    invoke: () => agent.call('requestPayout', input),
    async invokeSecondStep({id, reference}) {
      if (reference !== null) return;
      if (decision === 'cancelled') {
        await agent.call('cancelPayout', {payout_id: id});
        return;
      }
      if (!isClaimed) await admin.call('claimPayout', {payout_id: id});
      isClaimed = true;
      await admin.call('finishPayout', {...completion, payout_id: id});
      if (decision !== 'paid') return;
      world.model.recordMovement(input.client_ref, {
        cause: 'payout',
        from: `agent:${agent.id}`,
        to: 'company:bank',
        amountPaise,
      });
    },
  };
}

/**
 * `invokeSecondStep` receives the result of `invoke`. Both repeat the same request each time.
 * The model records a movement once the call that decides it has replied.
 */
export const WALLET_OPERATIONS = {
  manual_topup: {
    faultKinds: ['deletion_during_call'],
    commitCount: 4,
    async prepare(context) {
      const {random} = context;
      const input = {
        ...buildDepositInput(pickAmountPaise(random)),
        payee: random.pickItem(['distributor', 'company']),
      };
      const decision = random.pickItem(['approved', 'approved', 'rejected']);
      return prepareDeposit(context, input, decision);
    },
  },

  distributor_funding: DISTRIBUTOR_FUNDING,

  qr_topup: {
    faultKinds: [],
    commitCount: 2,
    async prepare({world, agent, random}) {
      const amountPaise = pickAmountPaise(random);
      const {id, qr} = await agent.call('requestTopup', {
        client_ref: randomUUID(),
        mode: 'online',
        amount_paise: amountPaise,
      });
      if (random.getBoolean(0.8)) {
        const utr = generateDigits(12);
        world.network.qrPayments.set(qr.reference, {utr, amountPaise});
        world.model.recordMovement(utr, {
          cause: 'topup',
          from: 'company:bank',
          to: `agent:${agent.id}`,
          amountPaise,
        });
      }
      return {invoke: () => agent.call('checkTopup', {topup_id: id})};
    },
  },

  coupon: {
    faultKinds: ['deletion_during_call'],
    commitCount: 1,
    async prepare({world, agent, random}) {
      const admin = random.pickItem(world.admins);
      const {code} = await admin.call('issueCoupon', {
        ...buildConfirmation(admin),
        user_id: agent.id,
        value_paise: COUPON_VALUE_PAISE,
        valid_day_count: 1,
      });
      const redemption = {client_ref: randomUUID(), code};
      return {
        async invoke() {
          await agent.call('redeemCoupon', redemption);
          world.model.recordMovement(code, {
            cause: 'coupon',
            from: 'expense:coupons',
            to: `agent:${agent.id}`,
            amountPaise: COUPON_VALUE_PAISE,
          });
        },
      };
    },
  },

  payout: {
    faultKinds: [
      'partner_timeout_before_acting',
      'partner_timeout_after_acting',
      'partner_late_answer',
      'partner_late_processing',
      'partner_reversal_after_success',
      'partner_success_after_failure',
      'adapter_stalls_past_deadline',
    ],
    commitCount: 6,
    async prepare(context) {
      const {random} = context;
      const decision = random.pickItem([
        'paid',
        'paid',
        'rejected',
        'cancelled',
      ]);
      return preparePayout(context, pickAmountPaise(random), decision);
    },
  },

  adjustment: {
    faultKinds: ['deletion_during_call'],
    commitCount: 2,
    async prepare({world, agent, random}) {
      const admin = random.pickItem(world.admins);
      const isCredit = random.getBoolean(0.5);
      const amountPaise = pickAmountPaise(random);
      const input = {
        ...buildConfirmation(admin),
        user_id: agent.id,
        type: isCredit ? 'credit' : 'debit',
        amount_paise: amountPaise,
        reason: 'Simulated',
      };
      return {
        async invoke() {
          await admin.call('adjustWallet', input);
          world.model.recordMovement(input.client_ref, {
            cause: 'adjustment',
            from: 'expense:adjustments',
            to: `agent:${agent.id}`,
            amountPaise: isCredit ? amountPaise : -amountPaise,
          });
        },
      };
    },
  },
};
