import {isDeepStrictEqual} from 'node:util';

import {
  type CommissionSlab,
  findOverlappingSlab,
  getSlabId,
  type Service,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {slabLocksCollection} from '@server/db/admin.collections';
import {fetchAll} from '@server/db/collection';
import {slabsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';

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

export const saveSlab: Handler<'saveSlab'> = (
  context,
  {slab, replaces_min_paise},
) =>
  commitAtomically(context, async commit => {
    const collection = slabsCollection(commit.db);
    await lockSlabs(commit, slab.service);
    const slabs = await fetchAll(
      collection.where('service', '==', slab.service),
    );
    const replaced = slabs.find(
      ({min_paise}) => min_paise === replaces_min_paise,
    );
    const others = slabs.filter(stored => stored !== replaced);
    const isRepeat =
      !replaced && others.some(stored => isDeepStrictEqual(stored, slab));
    if (isRepeat) return;
    assertNoOverlap(others, slab);

    if (replaced) {
      const replacedRef = collection.doc(getSlabId(replaced));
      await commit.preload(replacedRef);
      commit.delete(replacedRef);
    }
    commit.set(collection.doc(getSlabId(slab)), slab);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'saveSlab',
      target_id: getSlabId(slab),
      details: slab,
      previous: {...replaced},
    });
  });

export const deleteSlab: Handler<'deleteSlab'> = (context, input) =>
  commitAtomically(context, async commit => {
    const ref = slabsCollection(commit.db).doc(getSlabId(input));
    await lockSlabs(commit, input.service);
    const slab = await commit.getExisting(ref);
    commit.delete(ref);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'deleteSlab',
      target_id: ref.id,
      details: {...slab},
    });
  });
