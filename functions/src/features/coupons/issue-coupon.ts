import {
  addDays,
  type Coupon,
  getIstDayStart,
  istDay,
  listUnexpiredCoupons,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {generateCode} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {couponsCollection} from '@server/db/wallet.collections';

const CODE_LENGTH = 8;

function getExpiryTime(issuedAt: number, validDayCount: number): number {
  return getIstDayStart(addDays(istDay(issuedAt), validDayCount + 1)) - 1;
}

export const issueCoupon: Handler<'issueCoupon'> = (
  context,
  {client_ref, user_id, value_paise, valid_day_count},
) =>
  commitAtomically(context, async commit => {
    const {db, caller} = context;
    const ref = couponsCollection(db).doc(`${caller.id}_${client_ref}`);
    const existing = await commit.get(ref);
    if (existing) {
      return confirmRepeat(existing, {
        assigned_to: user_id,
        value_paise,
        expires_at: getExpiryTime(existing.created_at, valid_day_count),
      });
    }

    const assigneeRef = usersCollection(db).doc(user_id);
    const assignee = await commit.getExisting(assigneeRef);
    assertManages(caller, assignee);
    if (assignee.role === 'admin') throw new Refusal('forbidden');
    if (assignee.status !== 'active')
      throw new Refusal('coupon_agent_disabled');

    const coupon: Coupon = {
      id: ref.id,
      code: generateCode(CODE_LENGTH),
      value_paise,
      assigned_to: user_id,
      status: 'active',
      expires_at: getExpiryTime(commit.now, valid_day_count),
      redemption_ref: null,
      redeemed_at: null,
      created_at: commit.now,
    };
    commit.set(ref, coupon);
    commit.update(assigneeRef, {
      unredeemed_coupons: [
        ...listUnexpiredCoupons(assignee, commit.now),
        {id: coupon.id, expires_at: coupon.expires_at},
      ],
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'issueCoupon',
      user_id,
      target_id: coupon.id,
      details: {amount_paise: value_paise},
    });
    return coupon;
  });
