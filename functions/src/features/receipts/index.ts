import {describeReceipt, type receiptsCalls, type Transaction} from '@contract';
import type {CallContext, Handlers} from '@server/access/handlers';
import {getOwnTransactionRef} from '@server/access/own-transaction';
import {Refusal} from '@server/core/refusal';
import {fetchBusinessSettings} from '@server/db/settings';
import {renderReceiptPdf} from '@server/documents/receipt-pdf';

import {sendReceiptSms} from './receipt-sms';

async function fetchOwnTransaction(
  context: CallContext,
  transactionId: string,
): Promise<Transaction> {
  const snapshot = await getOwnTransactionRef(context, transactionId).get();
  const transaction = snapshot.data();
  if (!transaction) throw new Refusal('not_found');
  return transaction;
}

export const receiptsHandlers: Handlers<typeof receiptsCalls> = {
  async getReceiptPdf(context, {transaction_id, language}) {
    const {db, caller, partners, fontDirectory} = context;
    const [transaction, settings] = await Promise.all([
      fetchOwnTransaction(context, transaction_id),
      fetchBusinessSettings(db),
    ]);
    const source = {
      transaction,
      shopName: caller.shop_name,
      companyName: settings.company_name,
      billMarks: await partners.bills?.getMarks?.(),
    };
    return renderReceiptPdf(describeReceipt(source, language), {
      fontDirectory,
      fileName: `receipt-${transaction.reference}`,
    });
  },

  async sendReceiptSms(context, {transaction_id, ...request}) {
    const transaction = await fetchOwnTransaction(context, transaction_id);
    await sendReceiptSms(context, transaction, request);
  },
};
