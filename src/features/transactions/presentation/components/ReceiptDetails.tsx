import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Banner, Button} from '@components/ui';
import {
  type CustomerAccountData,
  describeReceipt,
  type Transaction,
  type UserProfile,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useBillSystem} from '@shared/bill-system/useBillSystem';
import {ReceiptPdfButtons} from '@shared/documents/ReceiptPdfButtons';
import {ShareableReceipt} from '@shared/receipt/ShareableReceipt';
import {useAppNavigation} from '@shared/routes';

import {FailureBanner} from './FailureBanner';

interface ReceiptDetailsProps {
  transaction: Transaction;
  account?: CustomerAccountData | null;
  isFormOpen?: boolean;
}

export function ReceiptDetails({
  transaction,
  account,
  isFormOpen,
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

  // The server stores no account data, so its PDF would omit an enquiry's answer.
  const offersPdf = isOwn && !(account && transaction.amount_paise === 0);

  return (
    <>
      <FailureBanner transaction={transaction} isFormOpen={isFormOpen} />
      {transaction.in_review && (
        <Banner tone="pending" message={t('receipt.inReview')} />
      )}
      <ShareableReceipt
        describe={language =>
          describeReceipt(
            {transaction, shopName, account, billMarks: billSystem?.marks},
            language,
          )
        }
        fileName={`receipt-${transaction.reference}`}
      />
      {offersPdf && <ReceiptPdfButtons transactionId={transaction.id} />}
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
