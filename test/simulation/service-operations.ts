import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {
  buildRechargeInput,
  SAMPLE_DTH_SUBSCRIBER,
} from '@dev/seed/recharge.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {buildAepsDepositInput} from '@test/support/aeps-deposit';

const SERVICE_FAULT_KINDS = [
  'lost_reply',
  'cancellation_during_call',
  'slab_edit_during_call',
  'partner_timeout_before_acting',
  'partner_timeout_after_acting',
  'partner_reversal_after_success',
  'partner_success_after_failure',
  'adapter_stalls_past_deadline',
];
const ONE_STEP_FAULT_KINDS = [
  ...SERVICE_FAULT_KINDS,
  'partner_late_answer',
  'partner_late_processing',
];

/** Adds the request to the model. The `invoke` that it returns repeats the same request each time. */
export function prepareRequest({world, agent}, service, callName, input) {
  const order = world.model.addOrder({
    userId: agent.id,
    clientRef: input.client_ref,
    service,
    operatorId: input.operator_id,
    amountPaise: input.amount_paise ?? input.fee_paise,
    remitterId: agent.remitterId,
  });
  return {
    order,
    invoke: () =>
      world.model.trackCall(order, () => agent.call(callName, input)),
  };
}

function defineService(service, callName, buildInput) {
  return {
    faultKinds: ONE_STEP_FAULT_KINDS,
    commitCount: 3,
    prepare: async context =>
      prepareRequest(context, service, callName, await buildInput(context)),
  };
}

function defineAepsService(service, pickAmountPaise) {
  return {
    ...defineService(service, 'aepsTxn', ({random}) => ({
      ...buildWithdrawalInput(pickAmountPaise(random)),
      service,
    })),
    faultKinds: [...ONE_STEP_FAULT_KINDS, 'deletion_during_call'],
    commitCount: 2,
  };
}

export const ENQUIRY_OPERATIONS = {
  aeps_be: defineAepsService('aeps_be', () => 0),
  aeps_ms: defineAepsService('aeps_ms', () => 0),
};

/** `prepare` runs without faults. `commitCount` is how many commits the request makes without conflicts. */
export const SERVICE_OPERATIONS = {
  aeps_cw: defineAepsService(
    'aeps_cw',
    random => random.getInteger(2, 60) * 5000,
  ),
  aeps_cd: defineService('aeps_cd', 'aepsTxn', ({agent, random}) =>
    buildAepsDepositInput(agent.pin, random.getInteger(2, 60) * 5000),
  ),
  dmt: defineService('dmt', 'sendTransfer', ({agent, random}) =>
    buildTransferInput(
      agent,
      agent.beneficiaryId,
      random.getInteger(100, 5000) * 100,
    ),
  ),
  recharge: defineService('recharge', 'recharge', ({agent, random}) =>
    buildRechargeInput(agent.pin, random.getInteger(10, 999) * 100),
  ),
  dth: defineService('dth', 'recharge', ({agent}) => ({
    ...buildRechargeInput(agent.pin),
    ...SAMPLE_DTH_SUBSCRIBER,
  })),
  bill: defineService('bill', 'payBill', ({agent}) =>
    prepareBillPayment(agent),
  ),
  pan: {
    ...defineService('pan', 'submitPan', ({agent}) => buildPanInput(agent.pin)),
    commitCount: 4,
  },

  matm: {
    faultKinds: [
      ...SERVICE_FAULT_KINDS,
      'card_decision_timeout_before_acting',
      'card_decision_timeout_after_acting',
      'deletion_during_call',
    ],
    commitCount: 4,
    async prepare(context) {
      const {agent, random} = context;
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
        ...prepareRequest(context, 'matm', 'matmTxn', input),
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
