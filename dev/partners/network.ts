import {setTimeout as sleep} from 'node:timers/promises';

import {FieldValue, type Firestore} from 'firebase-admin/firestore';

import {FAILURE_REASONS, type TransactionPayload} from '@contract';
import {generateCode} from '@server/core/crypto';
import type {Clock} from '@server/core/dependencies';
import {defineCollection} from '@server/db/collection';
import type {
  Deadline,
  DeclineReason,
  MoneyPartner,
  MoneyRequest,
  PartnerOutcome,
} from '@server/partners/money.partner';

const SLOW_RESPONSE_MS = 12_000;

/**
 * The outcomes that every `next_…_outcome` switch offers, before its own failure reasons.
 * `timeout_before` and `timeout_after` throw before and after the partner acts.
 */
export const COMMON_OUTCOMES = [
  'success',
  'pending',
  'slow',
  'timeout_before',
  'timeout_after',
] as const;

const DECLINE_REASONS = [...FAILURE_REASONS, 'partner_low_balance'] as const;

export type ScriptedOutcome =
  (typeof COMMON_OUTCOMES)[number] | DeclineReason | 'refund_pending';

/** The stand-in partners' own record of a reference, independent of Khidki's. */
export interface PartnerRecord {
  reference: string;
  agent_id: string;
  amount_paise: number;
  status: 'pending' | 'success' | 'failed' | 'reversed' | 'refund_pending';
  failure_reason: DeclineReason | null;
  /** Set for a transfer. */
  remitter_mobile: string | null;
  provider_ref: string;
  /** Reported with a success. */
  payload: TransactionPayload;
  submit_count: number;
  received_at: number;
}

export const partnerRecordsCollection =
  defineCollection<PartnerRecord>('devPartnerRecords');

/** The payment network behind every stand-in partner. */
export interface StandInNetwork extends Pick<MoneyPartner, 'queryStatus'> {
  submit(
    request: Omit<MoneyRequest, keyof Deadline> &
      Partial<Deadline> & {remitter?: {mobile: string}},
    scripted: ScriptedOutcome,
    payload: TransactionPayload,
  ): Promise<PartnerOutcome>;
}

/** What each stand-in partner is built from. */
export interface StandInContext {
  db: Firestore;
  clock: Clock;
  network: StandInNetwork;
}

export function generateDigits(length: number): string {
  return generateCode(length, '0123456789');
}

function toPartnerOutcome(
  record: Omit<PartnerRecord, 'submit_count'>,
): PartnerOutcome {
  const {status, provider_ref: providerRef} = record;
  if (status === 'success')
    return {status, providerRef, payload: record.payload};
  if (status === 'pending' || status === 'refund_pending')
    return {status, providerRef};
  return {
    status,
    providerRef,
    reason: record.failure_reason ?? 'declined',
    code: 'SAMPLE',
  };
}

/** Changes what the stand-in answers for `reference` from now on. */
export async function setPartnerStatus(
  db: Firestore,
  reference: string,
  status: PartnerRecord['status'],
): Promise<void> {
  await partnerRecordsCollection(db).doc(reference).update({status});
}

export function createStandInNetwork(
  db: Firestore,
  clock: Clock,
): StandInNetwork {
  return {
    async submit(
      {reference, agent, amountPaise, signal, remitter},
      scripted,
      payload,
    ) {
      if (scripted === 'timeout_before')
        throw new Error('Stand-in timeout before acting');
      if (scripted === 'slow') await sleep(SLOW_RESPONSE_MS);
      signal?.throwIfAborted();

      const failureReason =
        DECLINE_REASONS.find(reason => reason === scripted) ?? null;
      const acceptedStatus =
        scripted === 'pending' || scripted === 'refund_pending'
          ? scripted
          : 'success';
      const record = {
        reference,
        agent_id: agent.id,
        amount_paise: amountPaise,
        status: failureReason ? 'failed' : acceptedStatus,
        failure_reason: failureReason,
        remitter_mobile: remitter?.mobile ?? null,
        provider_ref: `SAMPLE${generateDigits(10)}`,
        payload,
        received_at: clock.now(),
      } as const;
      await partnerRecordsCollection(db)
        .doc(reference)
        .set({...record, submit_count: FieldValue.increment(1)}, {merge: true});

      if (scripted === 'timeout_after')
        throw new Error('Stand-in timeout after acting');
      return toPartnerOutcome(record);
    },

    async queryStatus({reference}) {
      const record = (
        await partnerRecordsCollection(db).doc(reference).get()
      ).data();
      return record ? toPartnerOutcome(record) : {status: 'unknown_reference'};
    },
  };
}
