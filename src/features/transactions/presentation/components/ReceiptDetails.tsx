import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {Banner, Button} from '@components/ui';
import {
  type CustomerAccountData,
  describeReceipt,
  type Language,
  type Transaction,
  type UserProfile,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useBillSystem} from '@shared/bill-system/useBillSystem';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {DocumentRow} from '@shared/documents/DocumentRow';
import {useDefaultReceiptLanguage} from '@shared/receipt/receipt-preferences.store';
import {ShareableReceipt} from '@shared/receipt/ShareableReceipt';
import {useAppNavigation} from '@shared/routes';
import {SpeechCheckbox} from '@shared/speech/SpeechCheckbox';
import {useResultAnnouncement} from '@shared/speech/useResultAnnouncement';

import {FailureBanner} from './FailureBanner';
import {ReceiptLanguageBar} from './ReceiptLanguageBar';
import {ReceiptSmsRow} from './ReceiptSmsRow';

interface ReceiptDetailsProps {
  transaction: Transaction;
  account?: CustomerAccountData | null;
  isFormOpen?: boolean;
  /** Whether checkout opened this receipt, with the customer at the counter. */
  isFresh?: boolean;
}

export function ReceiptDetails({
  transaction,
  account,
  isFormOpen,
  isFresh = false,
}: ReceiptDetailsProps) {
  const {t} = useTranslation();
  const profile = useProfile();
  const isOwn = transaction.user_id === profile.id;
  const otherOwner = useLiveDocument<UserProfile>(
    isOwn ? null : {path: `users/${transaction.user_id}`},
  ).data;
  const shopName = isOwn ? profile.shop_name : (otherOwner?.shop_name ?? '');
  const navigation = useAppNavigation();
  const billSystem = useBillSystem(transaction.service === 'bill');
  const companyName = useBusinessSettings().data?.company_name;
  const [defaultLanguage] = useDefaultReceiptLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const language = chosenLanguage ?? defaultLanguage;
  useResultAnnouncement(transaction, language, isFresh);

  // The server stores no account data, so its PDF would omit an enquiry's answer.
  const offersPdf = !(account && transaction.amount_paise === 0);
  const ownShareOptions = (
    <>
      {offersPdf && (
        <DocumentRow
          icon={FileText}
          shareTitle={t('documents.shareFile', {fileFormat: 'PDF'})}
          saveLabel={t('documents.saveFile', {fileFormat: 'PDF'})}
          fetchDocument={() =>
            callFunction('getReceiptPdf', {
              transaction_id: transaction.id,
              language,
            })
          }
        />
      )}
      <ReceiptSmsRow transactionId={transaction.id} language={language} />
    </>
  );

  return (
    <>
      <FailureBanner transaction={transaction} isFormOpen={isFormOpen} />
      {transaction.in_review && (
        <Banner tone="pending" message={t('receipt.inReview')} />
      )}
      <ShareableReceipt
        receipt={describeReceipt(
          {
            transaction,
            shopName,
            companyName,
            account,
            billMarks: billSystem?.marks,
          },
          language,
        )}
        fileName={`receipt-${transaction.reference}`}
        shareOptions={isOwn && ownShareOptions}>
        <ReceiptLanguageBar
          transaction={transaction}
          language={language}
          onSelect={setChosenLanguage}
        />
      </ShareableReceipt>
      {isFresh && <SpeechCheckbox />}
      {isOwn && billSystem?.takes_complaints && (
        <Button
          variant="secondary"
          title={t('bills.complaint.open')}
          onPress={() =>
            navigation.navigate('BillComplaint', {
              transactionId: transaction.id,
            })
          }
        />
      )}
    </>
  );
}
