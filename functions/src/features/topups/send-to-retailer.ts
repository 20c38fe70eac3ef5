import {canReceiveMoney, getTopupId} from '@contract';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';
import {openWalletItem} from '@server/money/journal/wallet';

import {buildTopup} from './build-topup';
import {creditTopup} from './settle-topup';

/** Creates a top-up and approves it in one commit. */
export const sendToRetailer: Handler<'sendToRetailer'> = (
  context,
  {client_ref, user_id, amount_paise, terms},
) =>
  commitAtomically(context, async commit => {
    const {db, caller, secrets} = context;
    const topupRef = topupsCollection(db).doc(
      getTopupId(caller.id, client_ref),
    );
    const retailerRef = usersCollection(db).doc(user_id);
    const request_digest = computeKeyedHash(secrets, 'topup-request', [
      user_id,
      amount_paise,
      terms,
    ]);
    await commit.preload(topupRef, retailerRef);
    const existing = await commit.get(topupRef);
    if (existing) return confirmRepeat(existing, {request_digest});

    const retailer = await commit.getExisting(retailerRef);
    assertManages(caller, retailer);
    if (!canReceiveMoney(retailer)) throw new Refusal('retailer_unavailable');
    // The precondition detects a concurrent move or disabling.
    commit.update(retailerRef, {});

    await openWalletItem(commit, user_id);
    const topup = buildTopup(retailer, {
      id: topupRef.id,
      amount_paise,
      terms,
      is_sent: true,
      approver_id: caller.id,
      request_digest,
      created_at: commit.now,
    });
    commit.set(topupRef, topup);
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'sendToRetailer',
      user_id,
      target_id: topup.id,
      details: {amount_paise, terms},
    });
    return creditTopup(commit, topup, {
      decided_by: caller.id,
      decision_ref: client_ref,
    });
  });
