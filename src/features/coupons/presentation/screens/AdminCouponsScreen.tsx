import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Button} from '@components/ui';
import type {Coupon} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {CouponRow} from '@shared/requests/CouponRow';
import type {RouteProps} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';

import {getAllCouponsSource} from '../../data/coupons.sources';

function IssuedCouponRow({coupon}: {coupon: Coupon}) {
  const assigneeName = useUserName(coupon.assigned_to);
  return <CouponRow coupon={coupon} assigneeName={assigneeName} />;
}

export function AdminCouponsScreen({navigation}: RouteProps<'AdminCoupons'>) {
  const {t} = useTranslation();
  const list = usePagedList(getAllCouponsSource());
  return (
    <AppScreen
      title={t('adminCoupons.title')}
      layout="list"
      footer={
        <Button
          title={t('adminCoupons.issue')}
          onPress={() => navigation.navigate('IssueCoupon')}
        />
      }>
      <PagedList
        list={list}
        renderItem={coupon => <IssuedCouponRow coupon={coupon} />}
        empty={{
          icon: REASON_ICONS.coupon,
          title: t('wallet.coupons.emptyTitle'),
          message: t('adminCoupons.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
