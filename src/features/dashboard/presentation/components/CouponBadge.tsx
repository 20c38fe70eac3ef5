import {useTranslation} from 'react-i18next';

import {listUnexpiredCoupons, MINUTE_MS} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useNow} from '@utils/useNow';

import {Badge} from './Badge';

/** Marks the Wallet tile while a coupon waits to be redeemed. */
export function CouponBadge() {
  const {t} = useTranslation();
  const coupons = listUnexpiredCoupons(useProfile(), useNow(MINUTE_MS));
  if (coupons.length === 0) return null;
  return (
    <Badge
      text={t('dashboard.badges.coupon')}
      label={t('dashboard.badges.couponLabel')}
      className="-top-1 self-center"
    />
  );
}
