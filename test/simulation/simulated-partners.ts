import {SAMPLE_ISSUER_RESPONSE} from '@dev/devices/sample-card';

import {getActiveFault} from './fault-injection';
import {throwTimeout} from './partner-faults';

export const REFUND_OTP = '1357';

function createRefunds(network) {
  return {
    async releaseRefund({reference, otp}) {
      const isAccepted = otp.code === REFUND_OTP;
      if (isAccepted) network.setStatus(reference, 'reversed');
      return {isAccepted};
    },
  };
}

function createMoneyMethods(network, id) {
  return {
    id,
    submit: request => network.submit(id, request, 'success'),
    queryStatus: ({reference}) => network.queryStatus(id, reference),
  };
}

/** An acquiring bank whose record stays `pending` from authorisation until the decision. */
function createCardPartner(network, id) {
  async function applyDecision(reference, status) {
    const fault = getActiveFault();
    if (fault?.kind === 'card_decision_timeout_before_acting')
      throwTimeout(fault);
    if (network.getOutcome(id, reference).status === 'pending')
      network.setStatus(reference, status);
    if (fault?.kind === 'card_decision_timeout_after_acting')
      throwTimeout(fault);
    return network.getOutcome(id, reference);
  }

  return {
    id,
    queryStatus: ({reference}) => network.queryStatus(id, reference),
    async authorize(request) {
      const outcome = await network.submit(id, request, 'pending');
      if (outcome.status !== 'pending') return outcome;
      return {
        ...outcome,
        status: 'authorized',
        issuerResponse: SAMPLE_ISSUER_RESPONSE,
      };
    },
    confirm: ({reference}) => applyDecision(reference, 'success'),
    async reverse({reference}) {
      const {status} = await applyDecision(reference, 'reversed');
      if (status === 'success')
        throw new Error(`Cannot reverse paid reference ${reference}`);
      return {status: status === 'failed' ? 'reversed' : status};
    },
  };
}

/** `standIns` with every money call sent to `network`. Each `generation` has its own partner ids. */
export function createSimulatedPartners(standIns, network, generation) {
  const {banking} = standIns;
  const connectPartner = (standIn, name) => ({
    ...standIn,
    ...createMoneyMethods(network, `${name}-${generation}`),
  });
  return {
    ...standIns,
    banking: {
      ...banking,
      aeps: connectPartner(banking.aeps, 'aeps'),
      transfers: {
        ...connectPartner(banking.transfers, 'transfers'),
        refunds: createRefunds(network),
      },
      cards: createCardPartner(network, `cards-${generation}`),
    },
    bills: connectPartner(standIns.bills, 'bills'),
    recharge: connectPartner(standIns.recharge, 'recharge'),
    payouts: connectPartner(standIns.payouts, 'payouts'),
    pan: connectPartner(standIns.pan, 'pan'),
    upiCollection: {
      ...standIns.upiCollection,
      registerCollection: async () => ({upiLink: null}),
      findPayment: async reference => network.qrPayments.get(reference) ?? null,
    },
  };
}
