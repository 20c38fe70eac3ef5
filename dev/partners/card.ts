import type {Firestore} from 'firebase-admin/firestore';

import type {CardPartner} from '@server/partners/card.partner';
import type {StatusQuery} from '@server/partners/money.partner';

import {SAMPLE_ISSUER_RESPONSE} from '../devices/sample-card';
import {
  generateDigits,
  partnerRecordsCollection,
  setPartnerStatus,
  type StandInContext,
} from './network';
import {definePartnerSwitch} from './switches';

const readNextAuthorization = definePartnerSwitch('next_card_outcome', [
  'authorized',
  'timeout_before',
  'timeout_after',
  'card_pin_wrong',
  'card_declined',
  'customer_low_balance',
  'bank_down',
]);
const readNextDelivery = definePartnerSwitch('next_card_decision', [
  'delivered',
  'timeout_before',
  'timeout_after',
]);

/** Moves an authorised record to `status`. A record that is already final keeps its status. */
async function applyDecision(
  db: Firestore,
  {reference, agentId}: StatusQuery,
  status: 'success' | 'reversed',
): Promise<void> {
  const delivery = await readNextDelivery(db, agentId);
  if (delivery === 'timeout_before')
    throw new Error('Stand-in timeout before the decision was applied');
  const record = (
    await partnerRecordsCollection(db).doc(reference).get()
  ).data();
  if (record?.status === 'pending')
    await setPartnerStatus(db, reference, status);
  if (delivery === 'timeout_after')
    throw new Error('Stand-in timeout after the decision was applied');
}

/** An acquiring bank whose record stays `pending` from authorisation until the decision. */
export function createStandInCards({db, network}: StandInContext): CardPartner {
  return {
    id: 'sample-bank',
    queryStatus: query => network.queryStatus(query),

    async authorize(request) {
      const scripted = await readNextAuthorization(db, request.agent.id);
      const isAuthorized =
        scripted === 'authorized' || scripted === 'timeout_after';
      const payload = {
        card_network: 'RuPay',
        terminal_id: 'SAMPLE01',
        bank_reference: generateDigits(12),
      };
      const outcome = await network.submit(
        request,
        isAuthorized ? 'pending' : scripted,
        {...payload, approval_number: generateDigits(6)},
      );
      if (scripted === 'timeout_after')
        throw new Error('Stand-in timeout after authorising');
      if (outcome.status === 'failed') return {...outcome, status: 'failed'};
      if (outcome.status !== 'pending' || !outcome.providerRef)
        return {status: 'pending'};
      return {
        status: 'authorized',
        providerRef: outcome.providerRef,
        issuerResponse: SAMPLE_ISSUER_RESPONSE,
        payload,
      };
    },

    async confirm(query) {
      await applyDecision(db, query, 'success');
      return network.queryStatus(query);
    },

    async reverse(query) {
      await applyDecision(db, query, 'reversed');
      const {status} = await network.queryStatus(query);
      if (status === 'success')
        throw new Error(`Reference ${query.reference} is already confirmed`);
      if (status === 'refund_pending') return {status: 'pending'};
      return {status: status === 'failed' ? 'reversed' : status};
    },
  };
}
