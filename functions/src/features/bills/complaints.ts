import {
  type BillComplaint,
  maskSensitiveNumbers,
  type Transaction,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {getOwnTransactionRef} from '@server/access/own-transaction';
import {Refusal} from '@server/core/refusal';
import {billComplaintsCollection} from '@server/db/bills.collections';
import {fetchExisting} from '@server/db/collection';
import {sanitizePartnerText} from '@server/money/payments/payload';
import {findTransactionPartner} from '@server/money/payments/service-module';
import type {DisputedPayment} from '@server/partners/bills.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';

import {billService} from './bills.service';

function toDisputedPayment(transaction: Transaction): DisputedPayment {
  return {
    reference: transaction.reference,
    providerRef: transaction.provider_ref,
    fetchReference: transaction.fetch_reference ?? null,
    billReference: transaction.payload.bill_reference ?? null,
    agentId: transaction.user_id,
  };
}

/** The caller's own bill payment, its complaint, and the complaint API of the partner that took it. */
async function fetchComplaintRecords(
  context: CallContext,
  transactionId: string,
) {
  const transaction = await fetchExisting(
    getOwnTransactionRef(context, transactionId),
  );
  if (transaction.service !== 'bill') throw new Refusal('not_found');
  const ref = billComplaintsCollection(context.db).doc(transactionId);
  return {
    ref,
    stored: (await ref.get()).data(),
    payment: toDisputedPayment(transaction),
    complaints: requirePartner(
      findTransactionPartner(context.partners, billService, transaction)
        ?.complaints,
    ),
  };
}

export const raiseBillComplaint: Handler<'raiseBillComplaint'> = async (
  context,
  {transaction_id, type, description},
) => {
  const {ref, stored, payment, complaints} = await fetchComplaintRecords(
    context,
    transaction_id,
  );
  if (stored?.status === 'open') return stored;

  const {complaintId} = await runLookup('bills.raiseComplaint', () =>
    complaints.raiseComplaint({
      ...payment,
      type,
      description: maskSensitiveNumbers(description),
    }),
  );
  const complaint: BillComplaint = {
    complaint_id: sanitizePartnerText(complaintId),
    type,
    status: 'open',
    raised_at: context.clock.now(),
  };
  await ref.set(complaint);
  return complaint;
};

export const getBillComplaint: Handler<'getBillComplaint'> = async (
  context,
  {transaction_id},
) => {
  const {ref, stored, payment, complaints} = await fetchComplaintRecords(
    context,
    transaction_id,
  );
  if (!stored) return {complaint: null};

  // The complaint's id stays available while the partner is unreachable.
  const progress = await runLookup('bills.queryComplaint', () =>
    complaints.queryComplaint({...payment, complaintId: stored.complaint_id}),
  ).catch(() => null);
  const status = progress?.status ?? stored.status;
  if (status !== stored.status) await ref.update({status});
  return {
    complaint: {
      ...stored,
      status,
      assigned_to: sanitizePartnerText(progress?.assignedTo ?? '') || null,
      remarks: sanitizePartnerText(progress?.remarks ?? '') || null,
      is_stale: progress === null,
    },
  };
};
