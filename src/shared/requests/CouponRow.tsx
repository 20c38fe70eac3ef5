import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import {
  type Coupon,
  formatIst,
  formatRupees,
  getCouponStatus,
  MINUTE_MS,
} from '@contract';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

import {REASON_ICONS, STATE_TONES} from './appearance';

interface CouponRowProps {
  coupon: Coupon;
  assigneeName?: string;
  /** Replaces the status while the coupon is active. */
  redeemButton?: ListRowProps['accessory'];
}

export function CouponRow({
  coupon,
  assigneeName,
  redeemButton,
}: CouponRowProps) {
  const {t} = useTranslation();
  const status = getCouponStatus(coupon, useNow(MINUTE_MS));
  const date = formatIst(
    coupon.redeemed_at ?? coupon.expires_at,
    'date',
    useLanguage(),
  );
  const trailing =
    status === 'active' && redeemButton
      ? {accessory: redeemButton}
      : {
          pill: {
            label: t(`wallet.coupons.states.${status}`),
            tone: STATE_TONES[status],
          },
        };
  return (
    <ListRow
      icon={REASON_ICONS.coupon}
      iconTone={status === 'active' ? 'primary' : 'neutral'}
      title={[formatRupees(coupon.value_paise), assigneeName]
        .filter(Boolean)
        .join(' · ')}
      subtitle={`${coupon.code}\n${t(`wallet.coupons.dates.${status}`, {date})}`}
      {...trailing}
    />
  );
}
