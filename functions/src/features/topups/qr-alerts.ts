import type {RiskFacts, TopupRequest} from '@contract';
import {recordAudit} from '@server/access/audit';
import {raiseRiskAlert} from '@server/access/risk-alerts';
import type {Commit} from '@server/db/commit';
import type {UpiPayment} from '@server/partners/upi-collection.partner';

const AUDIT_ACTIONS = {
  qr_contradicted: 'contradictedQrApproval',
  qr_unpaid: 'contradictedQrApproval',
  qr_uncredited: 'uncreditedQrPayment',
};

function getApprovalFacts({
  status,
  amount_paise,
  utr,
}: TopupRequest): RiskFacts {
  if (status !== 'approved') return {};
  return {approved_paise: amount_paise, ...(utr && {approved_utr: utr})};
}

/** Tells the admins that the partner's report and `topup` disagree. `payment` is `null` if it reports none. */
export async function raiseQrAlert(
  commit: Commit,
  kind: keyof typeof AUDIT_ACTIONS,
  topup: TopupRequest,
  payment: UpiPayment | null,
): Promise<void> {
  const {id, user_id} = topup;
  const paidPaise = payment?.amountPaise ?? 0;
  await raiseRiskAlert(commit, {
    kind,
    subject: id,
    user_ids: [user_id],
    topup_id: id,
    facts: {
      ...getApprovalFacts(topup),
      paid_paise: paidPaise,
      ...(payment && {paid_utr: payment.utr}),
    },
  });
  recordAudit(commit, {
    actor_id: user_id,
    action: AUDIT_ACTIONS[kind],
    user_id,
    target_id: id,
    details: {amount_paise: paidPaise, utr: payment?.utr ?? null},
  });
}
