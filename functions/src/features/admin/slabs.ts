import {isDeepStrictEqual} from 'node:util';

import {
  addPrivateRates,
  type CommissionSlab,
  findOverlappingSlab,
  findSlabLoss,
  type FullSlab,
  getSlabId,
  type PrivateRates,
  type Service,
  type SlabInput,
  splitSlab,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {slabLocksCollection} from '@server/db/admin.collections';
import {slabsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {fetchFullSlabs, writePrivateRates} from '@server/db/slabs';

import {resolveSlabOperator} from './slab-operators';

/**
 * A query has no precondition, so call this before reading the slabs of `service`.
 * An edit that lands afterwards changes the lock, and `commit` is retried.
 */
async function lockSlabs(commit: Commit, service: Service): Promise<void> {
  const lockRef = slabLocksCollection(commit.db).doc(service);
  await commit.preload(lockRef);
  commit.set(lockRef, {updated_at: commit.now});
}

function assertNoOverlap(others: CommissionSlab[], slab: CommissionSlab): void {
  const overlapping = findOverlappingSlab(others, slab);
  if (!overlapping) return;
  throw new Refusal('slab_overlap', {
    min_paise: overlapping.min_paise,
    max_paise: overlapping.max_paise,
  });
}

function assertLossAccepted(
  slab: FullSlab,
  acceptedLossPaise: number | null,
): void {
  const loss = findSlabLoss(slab);
  if (loss && loss.loss_paise !== acceptedLossPaise)
    throw new Refusal('slab_loss', {...loss});
}

/** The private rates that `input` sets. */
function pickGivenRates(input: SlabInput): Partial<PrivateRates> {
  const {type, distributor_value, partner_value} = input;
  return {
    ...(typeof distributor_value === 'number' && {
      distributor_type: input.distributor_type ?? type,
      distributor_value,
    }),
    ...(typeof partner_value === 'number' && {
      partner_type: input.partner_type ?? type,
      partner_value,
    }),
  };
}

export const saveSlab: Handler<'saveSlab'> = async (
  context,
  {slab: input, replaces_min_paise, accepted_loss_paise = null},
) => {
  const {service, min_paise, max_paise, type, value} = input;
  const operator = await resolveSlabOperator(context, input);
  const publicSlab = {service, ...operator, min_paise, max_paise, type, value};
  const collection = slabsCollection(context.db);

  await commitAtomically(context, async commit => {
    await lockSlabs(commit, service);
    const slabs = await fetchFullSlabs(commit.db, service);
    const replaced = slabs.find(
      stored =>
        stored.operator_id === operator.operator_id &&
        stored.min_paise === replaces_min_paise,
    );
    const others = slabs.filter(stored => stored !== replaced);
    const slab = {
      ...addPrivateRates(publicSlab),
      ...(replaced && splitSlab(replaced).privateRates),
      ...pickGivenRates(input),
    };
    const isRepeat =
      !replaced && others.some(stored => isDeepStrictEqual(stored, slab));
    if (isRepeat) return;
    assertNoOverlap(others, slab);
    assertLossAccepted(slab, accepted_loss_paise);

    if (replaced) {
      const replacedRef = collection.doc(getSlabId(replaced));
      await commit.preload(replacedRef);
      commit.delete(replacedRef);
    }
    commit.set(collection.doc(getSlabId(slab)), publicSlab);
    await writePrivateRates(commit, service, [...others, slab]);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'saveSlab',
      target_id: getSlabId(slab),
      details: slab,
      previous: {...replaced},
    });
  });
};

export const deleteSlab: Handler<'deleteSlab'> = (context, input) =>
  commitAtomically(context, async commit => {
    const ref = slabsCollection(commit.db).doc(getSlabId(input));
    await lockSlabs(commit, input.service);
    await commit.preload(ref);
    const slabs = await fetchFullSlabs(commit.db, input.service);
    const slab = slabs.find(stored => getSlabId(stored) === ref.id);
    if (!slab) throw new Refusal('not_found');

    commit.delete(ref);
    await writePrivateRates(
      commit,
      input.service,
      slabs.filter(stored => stored !== slab),
    );
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'deleteSlab',
      target_id: ref.id,
      details: {...slab},
    });
  });
