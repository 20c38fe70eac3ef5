import {
  COMPANY_ACCOUNTS,
  getCouponStatus,
  listUnexpiredCoupons,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {couponsCollection} from '@server/db/wallet.collections';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {readWallet} from '@server/money/journal/wallet';

export const redeemCoupon: Handler<'redeemCoupon'> = async (
  context,
  {client_ref, code},
) => {
  const {db, caller} = context;
  const [match] = await fetchAll(
    couponsCollection(db)
      .where('assigned_to', '==', caller.id)
      .where('code', '==', code)
      .limit(1),
  );
  if (!match) throw new Refusal('not_found');
  const ref = couponsCollection(db).doc(match.id);

  return commitAtomically(context, async commit => {
    const coupon = await commit.getExisting(ref);
    if (coupon.redemption_ref === client_ref) return coupon;
    const status = getCouponStatus(coupon, commit.now);
    if (status === 'redeemed') throw new Refusal('coupon_redeemed');
    if (status === 'expired') throw new Refusal('coupon_expired');
    const wallet = await readWallet(commit, caller.id);
    if (wallet.closure !== null) throw new Refusal('account_closing');

    await postJournal(commit, {
      refType: 'coupon',
      refId: coupon.id,
      legs: [
        createLeg(
          COMPANY_ACCOUNTS.coupons,
          `wallet:${caller.id}`,
          coupon.value_paise,
          'coupon',
        ),
      ],
    });
    commit.update(ref, {
      status: 'redeemed',
      redemption_ref: client_ref,
      redeemed_at: commit.now,
    });
    const userRef = usersCollection(db).doc(caller.id);
    const user = await commit.getExisting(userRef);
    commit.update(userRef, {
      unredeemed_coupons: listUnexpiredCoupons(user, commit.now).filter(
        ({id}) => id !== coupon.id,
      ),
    });
    return commit.getExisting(ref);
  });
};
