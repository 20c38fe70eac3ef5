import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCall} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {Banner, Button} from '@components/ui';
import {type Coupon, formatRupees} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {CouponRow} from '@shared/requests/CouponRow';
import {getOwnCouponsSource} from '@shared/requests/requests.sources';

function RedeemableCoupon({coupon}: {coupon: Coupon}) {
  const {t} = useTranslation();
  const clientRef = useClientRef();
  const redeem = useCall('redeemCoupon');
  const redeemButton = (
    <Button
      variant="link"
      className="pr-4"
      title={t('wallet.coupons.redeem')}
      loading={redeem.isPending}
      onPress={() => redeem.mutate({client_ref: clientRef, code: coupon.code})}
    />
  );
  return (
    <View className="gap-2">
      <CouponRow coupon={redeem.data ?? coupon} redeemButton={redeemButton} />
      <ErrorBanner error={coupon.status === 'active' && redeem.error} />
      {redeem.isSuccess && (
        <Banner
          tone="success"
          message={t('wallet.coupons.redeemed', {
            amount: formatRupees(coupon.value_paise),
          })}
        />
      )}
    </View>
  );
}

export function CouponList({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const list = usePagedList(getOwnCouponsSource(useProfile().id));
  return (
    <PagedList
      list={list}
      header={header}
      // The key stops a recycled row from keeping another coupon's state.
      renderItem={coupon => (
        <RedeemableCoupon key={coupon.id} coupon={coupon} />
      )}
      empty={{
        icon: REASON_ICONS.coupon,
        title: t('wallet.coupons.emptyTitle'),
        message: t('wallet.coupons.emptyMessage'),
      }}
    />
  );
}
