import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCall} from '@api/useCall';
import {Banner, Button, ListRow, Section, Text} from '@components/ui';
import {
  getHeldPaise,
  getResolutionChangePaise,
  listReviewResolutions,
  type ReviewResolution,
  type Transaction,
} from '@contract';
import {formatWalletChange} from '@shared/business/format-wallet-change';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';

import {describeDetails} from '../describe-audit';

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
      {requery.data?.is_answered === false && (
        <Banner
          tone="primary"
          message={t(
            requery.data.transaction.awaits_refund_otp
              ? 'admin.review.refundHeld'
              : 'admin.review.stillOpen',
          )}
        />
      )}
      {requery.data?.is_answered && !requery.data.transaction.in_review && (
        <Banner tone="primary" message={t('admin.review.asked')} />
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
    <ReasonPinSheet
      title={t(`admin.review.resolutions.${resolution}`)}
      message={t(`admin.review.warnings.${resolution}`)}
      rows={describeDetails({
        reference: transaction.reference,
        wallet_change_paise: getResolutionChangePaise(transaction, resolution),
      })}
      action={confirmation =>
        callFunction('resolveReview', {
          ...confirmation,
          transaction_id: transaction.id,
          expected_status: transaction.status,
          resolution,
        })
      }
      onClose={onClose}
    />
  );
}

/** What an admin can do about `transaction`. */
export function ReviewActions({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<Choice | null>(null);
  return (
    <>
      <RequeryButton transactionId={transaction.id} />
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
          {getHeldPaise(transaction) > 0 && (
            <Text variant="small">{t('admin.review.debtNote')}</Text>
          )}
        </Section>
      )}
      {choice && (
        <ResolutionSheet {...choice} onClose={() => setChoice(null)} />
      )}
    </>
  );
}
