import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

import type {RiskAlert, RiskAlertKind} from '@contract';
import type {Commit} from '@server/db/commit';
import {riskAlertsCollection} from '@server/db/risk.collections';

/** The alert's screen loads each linked record. */
const MAX_LINK_COUNT = 20;

type AlertInput = Pick<RiskAlert, 'kind' | 'user_ids'> &
  Partial<Pick<RiskAlert, 'transaction_ids' | 'topup_id' | 'facts'>> & {
    /** Identifies the alert among those of its kind. */
    subject: string;
  };

export function getRiskAlertRef(
  db: Firestore,
  kind: RiskAlertKind,
  subject: string,
): DocumentReference<RiskAlert> {
  return riskAlertsCollection(db).doc(`${kind}_${subject}`);
}

function mergeIds(storedIds: string[] = [], newIds: string[] = []): string[] {
  return [...new Set([...storedIds, ...newIds])].slice(-MAX_LINK_COUNT);
}

/** Puts an alert in the admins' queue. One with the same `kind` and `subject` is extended, and reopened if closed. */
export async function raiseRiskAlert(
  commit: Commit,
  {
    kind,
    subject,
    user_ids,
    transaction_ids,
    topup_id = null,
    facts = {},
  }: AlertInput,
): Promise<void> {
  const ref = getRiskAlertRef(commit.db, kind, subject);
  const stored = await commit.get(ref);
  commit.set(ref, {
    id: ref.id,
    kind,
    status: 'open',
    user_ids: mergeIds(stored?.user_ids, user_ids),
    transaction_ids: mergeIds(stored?.transaction_ids, transaction_ids),
    topup_id,
    facts,
    raised_at: commit.now,
  });
}
