import {callFunction} from '@api/call';
import {useLanguage} from '@store/preferences.store';

import {DocumentButtons} from './DocumentButtons';

/** The receipt of one of the user's own transactions, as a PDF in the app's language. */
export function ReceiptPdfButtons({transactionId}: {transactionId: string}) {
  const language = useLanguage();
  return (
    <DocumentButtons
      format="PDF"
      fetchDocument={() =>
        callFunction('getReceiptPdf', {transaction_id: transactionId, language})
      }
    />
  );
}
