import {callFunction} from '@api/call';
import {useDefaultReceiptLanguage} from '@shared/receipt/receipt-preferences.store';

import {DocumentButtons} from './DocumentButtons';

/** The receipt of one of the user's own transactions, as a PDF. */
export function ReceiptPdfButtons({transactionId}: {transactionId: string}) {
  const [language] = useDefaultReceiptLanguage();
  return (
    <DocumentButtons
      format="PDF"
      fetchDocument={() =>
        callFunction('getReceiptPdf', {transaction_id: transactionId, language})
      }
    />
  );
}
