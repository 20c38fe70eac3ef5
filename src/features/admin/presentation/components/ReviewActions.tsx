import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button, ListRow, Section} from '@components/ui';
import {
  getResolutionChangePaise,
  isOpenStatus,
  listReviewResolutions,
  type ReviewResolution,
  type Transaction,
} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {describeDetails, formatWalletChange} from '../describe-audit';
import {ReasonPinCallSheet} from './PinCallSheet';

interface Choice {
  /** As it was when the admin chose, so that the server can refuse if it has changed. */
  transaction: Transaction;
  resolution: ReviewResolution;
}

function RequeryButton({transactionId}: {transactionId: string}) {
  const {t} = useTranslation();
  const requery = useCall('requeryTransaction');
  return (
    <>
      <Button
        icon={RefreshCw}
        title={t('admin.review.requery')}
        loading={requery.isPending}
        onPress={() => requery.mutate({transaction_id: transactionId})}
      />
      <ErrorBanner error={requery.error} />
      {requery.data && isOpenStatus(requery.data.transaction.status) && (
        <Banner tone="primary" message={t('admin.review.stillOpen')} />
      )}
    </>
  );
}

function ResolutionSheet({
  transaction,
  resolution,
  onClose,
}: Choice & {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <ReasonPinCallSheet
      callName="resolveReview"
      title={t(`admin.review.resolutions.${resolution}`)}
      message={t(`admin.review.warnings.${resolution}`)}
      rows={describeDetails({
        reference: transaction.reference,
        wallet_change_paise: getResolutionChangePaise(transaction, resolution),
      })}
      buildInput={confirmation => ({
        ...confirmation,
        transaction_id: transaction.id,
        expected_status: transaction.status,
        resolution,
      })}
      onClose={onClose}
    />
  );
}

/** What an admin can do about `transaction`; nothing for one that is settled and not in review. */
export function ReviewActions({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<Choice | null>(null);
  return (
    <>
      {isOpenStatus(transaction.status) && (
        <RequeryButton transactionId={transaction.id} />
      )}
      {transaction.in_review && (
        <Section title={t('admin.review.resolve')}>
          {listReviewResolutions(transaction).map(resolution => (
            <ListRow
              key={resolution}
              title={t(`admin.review.resolutions.${resolution}`)}
              subtitle={t('admin.review.walletChange', {
                change: formatWalletChange(
                  getResolutionChangePaise(transaction, resolution),
                ),
              })}
              onPress={() => setChoice({transaction, resolution})}
            />
          ))}
        </Section>
      )}
      {choice && (
        <ResolutionSheet {...choice} onClose={() => setChoice(null)} />
      )}
    </>
  );
}
