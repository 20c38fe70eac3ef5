import {randomUUID} from 'node:crypto';

import {generateDigits} from '@dev/partners/network';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';

const pickAmountPaise = random => random.getInteger(100, 4000) * 100;

/** `invokeSecondStep` receives the result of `invoke`. Both repeat the same request each time. */
export const WALLET_OPERATIONS = {
  manual_topup: {
    faultKinds: ['deletion_during_call'],
    async prepare({world, agent, random}) {
      const payee = random.pickItem(['distributor', 'company']);
      const approver =
        payee === 'company' ? random.pickItem(world.admins) : world.distributor;
      const request = {...buildDepositInput(pickAmountPaise(random)), payee};
      const decision = {
        ...buildConfirmation(approver),
        decision: random.pickItem(['approved', 'approved', 'rejected']),
        reason: 'Simulated',
      };
      return {
        invoke: () => agent.call('requestTopup', request),
        invokeSecondStep: ({id}) =>
          approver.call('approveTopup', {...decision, topup_id: id}),
      };
    },
  },

  qr_topup: {
    faultKinds: [],
    async prepare({world, agent, random}) {
      const {id, qr} = await agent.call('requestTopup', {
        client_ref: randomUUID(),
        mode: 'online',
        amount_paise: pickAmountPaise(random),
      });
      if (random.getBoolean(0.8)) await world.setPartnerStatus(qr, 'success');
      return {invoke: () => agent.call('checkTopup', {topup_id: id})};
    },
  },

  coupon: {
    faultKinds: ['deletion_during_call'],
    async prepare({world, agent, random}) {
      const admin = random.pickItem(world.admins);
      const {code} = await admin.call('issueCoupon', {
        ...buildConfirmation(admin),
        user_id: agent.id,
        value_paise: 10_000,
        valid_day_count: 1,
      });
      const redemption = {client_ref: randomUUID(), code};
      return {invoke: () => agent.call('redeemCoupon', redemption)};
    },
  },

  payout: {
    faultKinds: [],
    async prepare({world, agent, random}) {
      const admin = random.pickItem(world.admins);
      const request = {
        ...buildConfirmation(agent),
        amount_paise: pickAmountPaise(random),
      };
      const decision = {
        ...buildConfirmation(admin),
        decision: random.pickItem(['paid', 'rejected']),
        utr: generateDigits(16),
        reason: 'Simulated',
      };
      return {
        invoke: () => agent.call('requestPayout', request),
        async invokeSecondStep({id}) {
          await admin.call('claimPayout', {payout_id: id});
          await admin.call('finishPayout', {...decision, payout_id: id});
        },
      };
    },
  },

  adjustment: {
    faultKinds: ['deletion_during_call'],
    async prepare({world, agent, random}) {
      const admin = random.pickItem(world.admins);
      const input = {
        ...buildConfirmation(admin),
        user_id: agent.id,
        type: random.pickItem(['credit', 'debit']),
        amount_paise: pickAmountPaise(random),
        reason: 'Simulated',
      };
      return {invoke: () => admin.call('adjustWallet', input)};
    },
  },
};
