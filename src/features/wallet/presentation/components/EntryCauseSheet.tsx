import {useTranslation} from 'react-i18next';

import {Banner, Sheet} from '@components/ui';
import type {LedgerEntry} from '@contract';
import {CouponRow} from '@shared/requests/CouponRow';
import {RecordView} from '@shared/requests/RecordView';
import {getCouponSource} from '@shared/requests/requests.sources';
import {useAppNavigation} from '@shared/routes';

import {LedgerRow} from './LedgerRow';

/** The cause of a coupon or adjustment entry, which has no screen of its own. */
export function EntryCauseSheet({
  entry,
  onClose,
}: {
  entry: LedgerEntry;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openNewTicket = () => {
    onClose();
    navigation.navigate('NewTicket');
  };
  return (
    <Sheet title={t(`wallet.ledger.reasons.${entry.reason}`)} onClose={onClose}>
      <LedgerRow entry={entry} />
      {entry.ref_type === 'coupon' ? (
        <RecordView source={getCouponSource(entry.ref_id)} skeletonHeight={68}>
          {coupon => <CouponRow coupon={coupon} />}
        </RecordView>
      ) : (
        <Banner
          tone="neutral"
          message={t('wallet.ledger.adjustmentNote')}
          actions={[
            {title: t('wallet.ledger.askSupport'), onPress: openNewTicket},
          ]}
        />
      )}
    </Sheet>
  );
}
