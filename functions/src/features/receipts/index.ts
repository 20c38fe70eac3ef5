import {describeReceipt, type receiptsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {transactionsCollection} from '@server/db/collections';
import {renderReceiptPdf} from '@server/documents/receipt-pdf';

export const receiptsHandlers: Handlers<typeof receiptsCalls> = {
  async getReceiptPdf(
    {db, caller, partners, fontDirectory},
    {transaction_id, language},
  ) {
    const transaction = (
      await transactionsCollection(db).doc(transaction_id).get()
    ).data();
    if (transaction?.user_id !== caller.id) throw new Refusal('not_found');
    const billMarks = await partners.bills?.getMarks?.();
    return renderReceiptPdf(
      describeReceipt(
        {transaction, shopName: caller.shop_name, billMarks},
        language,
      ),
      {fontDirectory, fileName: `receipt-${transaction.reference}`},
    );
  },
};
