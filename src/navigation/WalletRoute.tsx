import {CouponList} from '@features/coupons';
import {PayoutList} from '@features/payouts';
import {TopupList} from '@features/topups';
import {WalletScreen} from '@features/wallet';

/** Composed here, because the Wallet's tabs belong to features that may not import each other. */
export function WalletRoute() {
  return (
    <WalletScreen
      lists={{topups: TopupList, payouts: PayoutList, coupons: CouponList}}
    />
  );
}
