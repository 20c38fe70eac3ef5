import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Banner} from '@components/ui';
import {
  formatRupees,
  isPayoutRefunded,
  MINUTE_MS,
  type PayoutRefundNotice,
} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {getPayoutSource} from '@shared/requests/requests.sources';
import {useAppNavigation} from '@shared/routes';
import {useNow} from '@utils/useNow';

import {useHiddenRefundsStore} from '../../data/hidden-refunds.store';

function PayoutRefundBanner({
  payoutId,
  onHide,
}: {
  payoutId: string;
  onHide(): void;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const payout = useLiveDocument(getPayoutSource(payoutId)).data;
  if (!payout || !isPayoutRefunded(payout) || payout.in_review) return null;
  return (
    <Banner
      tone="pending"
      title={t('wallet.payout.refundedTitle', {
        amount: formatRupees(payout.amount_paise),
      })}
      message={t(`wallet.payout.explanations.${payout.status}`)}
      actions={[
        {
          title: t('wallet.payout.viewRequest'),
          onPress: () => navigation.navigate('PayoutDetails', {payoutId}),
        },
        {title: t('dashboard.hideNotice'), onPress: onHide},
      ]}
    />
  );
}

function VisibleRefundBanners({notices}: {notices: PayoutRefundNotice[]}) {
  const now = useNow(MINUTE_MS);
  const hiddenIds = useHiddenRefundsStore(state => state.payoutIds);
  return notices
    .filter(
      ({payout_id, expires_at}) =>
        now < expires_at && !hiddenIds.includes(payout_id),
    )
    .map(({payout_id}) => (
      <PayoutRefundBanner
        key={payout_id}
        payoutId={payout_id}
        onHide={() =>
          useHiddenRefundsStore.setState({payoutIds: [...hiddenIds, payout_id]})
        }
      />
    ));
}

/** Reports the payouts that were refunded after their request had ended. Without a recent one, it renders and reads nothing. */
export function PayoutRefundBanners() {
  const notices = useWallet().data?.payout_refund_notices;
  return notices ? <VisibleRefundBanners notices={notices} /> : null;
}
