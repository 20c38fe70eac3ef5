import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {
  buildRechargeInput,
  SAMPLE_DTH_SUBSCRIBER,
} from '@dev/seed/recharge.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';

import {PARTNER_FAULT_KINDS} from './faulty-network';

const SERVICE_FAULT_KINDS = [
  'lost_reply',
  'cancellation_during_call',
  'slab_edit_during_call',
];
const FAULT_KINDS = [...SERVICE_FAULT_KINDS, ...PARTNER_FAULT_KINDS];
const REVERSIBLE_FAULT_KINDS = [
  ...FAULT_KINDS,
  'partner_reversal_after_success',
];

function defineService(callName, faultKinds, buildInput) {
  return {
    faultKinds,
    async prepare({agent, random}) {
      const input = await buildInput(agent, random);
      return {
        clientRef: input.client_ref,
        invoke: () => agent.call(callName, input),
      };
    },
  };
}

/** `prepare` runs without faults. The `invoke` that it returns repeats the same request each time. */
export const SERVICE_OPERATIONS = {
  aeps_withdrawal: defineService(
    'aepsTxn',
    [...FAULT_KINDS, 'deletion_during_call'],
    (_agent, random) => buildWithdrawalInput(random.getInteger(2, 60) * 5000),
  ),
  aeps_statement: defineService('aepsTxn', FAULT_KINDS, () => ({
    ...buildWithdrawalInput(0),
    service: 'aeps_ms',
  })),
  transfer: defineService(
    'sendTransfer',
    REVERSIBLE_FAULT_KINDS,
    (agent, random) =>
      buildTransferInput(
        agent,
        agent.beneficiaryId,
        random.getInteger(100, 5000) * 100,
      ),
  ),
  recharge: defineService('recharge', REVERSIBLE_FAULT_KINDS, (agent, random) =>
    buildRechargeInput(agent.pin, random.getInteger(10, 999) * 100),
  ),
  dth: defineService('recharge', REVERSIBLE_FAULT_KINDS, agent => ({
    ...buildRechargeInput(agent.pin),
    ...SAMPLE_DTH_SUBSCRIBER,
  })),
  bill: defineService('payBill', FAULT_KINDS, agent =>
    prepareBillPayment(agent),
  ),
  pan: defineService('submitPan', FAULT_KINDS, agent =>
    buildPanInput(agent.pin),
  ),

  micro_atm: {
    faultKinds: [
      ...SERVICE_FAULT_KINDS,
      'card_partner_timeout',
      'deletion_during_call',
    ],
    async prepare({agent, random}) {
      const input = buildCardWithdrawalInput(random.getInteger(1, 30) * 10_000);
      // `null`: the app never reports the card's answer.
      const card_answer = random.pickItem([
        'approved',
        'approved',
        'approved',
        'interrupted',
        null,
      ]);
      return {
        clientRef: input.client_ref,
        invoke: () => agent.call('matmTxn', input),
        invokeSecondStep: async () =>
          card_answer &&
          agent.call('finishMatmTxn', {
            client_ref: input.client_ref,
            card_answer,
          }),
      };
    },
  },
};
