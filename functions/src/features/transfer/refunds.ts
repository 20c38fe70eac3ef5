import type {Transaction} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {getOwnTransactionRef} from '@server/access/own-transaction';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {requeryTransaction} from '@server/money/payments/requery';
import {findTransactionPartner} from '@server/money/payments/service-module';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent, toPartnerOtp} from '@server/partners/money.partner';
import type {RefundRequest} from '@server/partners/transfer.partner';

import {transferService} from './transfer.service';

function requireRefunds({partners}: CallContext, transaction: Transaction) {
  return requirePartner(
    findTransactionPartner(partners, transferService, transaction)?.refunds,
  );
}

function toRefundRequest(
  {caller}: CallContext,
  {reference, provider_ref}: Transaction,
): RefundRequest {
  return {agent: toPartnerAgent(caller), reference, providerRef: provider_ref};
}

export const sendRefundOtp: Handler<'sendRefundOtp'> = async (
  context,
  {transaction_id},
) => {
  const stored = await fetchExisting(
    getOwnTransactionRef(context, transaction_id),
  );
  // The partner may have released the refund since the last status query.
  const transaction = stored.awaits_refund_otp
    ? await requeryTransaction(context, stored)
    : stored;
  if (!transaction.awaits_refund_otp) throw new Refusal('refund_not_waiting');

  const refunds = requireRefunds(context, transaction);
  const {otpReference} = await runLookup('transfers.sendRefundOtp', () =>
    refunds.sendOtp(toRefundRequest(context, transaction)),
  );
  return {otp_reference: otpReference};
};

export const confirmRefund: Handler<'confirmRefund'> = async (
  context,
  input,
) => {
  const stored = await fetchExisting(
    getOwnTransactionRef(context, input.transaction_id),
  );
  if (!stored.awaits_refund_otp) return {transaction: stored};

  const refunds = requireRefunds(context, stored);
  const release = await runLookup('transfers.releaseRefund', () =>
    refunds.releaseRefund({
      ...toRefundRequest(context, stored),
      otp: toPartnerOtp(input),
    }),
  ).catch(() => null);
  if (release?.isAccepted === false)
    throw new Refusal('partner_otp_wrong', {field: 'otp'});

  // Only a status query credits the wallet. It also finds a release whose response was lost.
  const transaction = await requeryTransaction(context, stored);
  if (transaction.awaits_refund_otp) throw new Refusal('partner_unreachable');
  return {transaction};
};
