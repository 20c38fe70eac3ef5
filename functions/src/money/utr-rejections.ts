import type {UtrRejection} from '@contract';
import {defineCollection} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

import {isSameVariant, listUtrKeys} from './utr-keys';

/** `utrRejections/{key id}`: the latest rejection of each variant of one number, oldest first. */
const utrRejectionsCollection = defineCollection<{
  entries: {variant: string | null; rejection: UtrRejection}[];
}>('utrRejections');

export async function recordUtrRejection(
  commit: Commit,
  utr: string,
  rejection: UtrRejection,
): Promise<void> {
  for (const {id, variant} of listUtrKeys(utr)) {
    const ref = utrRejectionsCollection(commit.db).doc(id);
    const entries = (await commit.get(ref))?.entries ?? [];
    const otherEntries = entries.filter(entry => entry.variant !== variant);
    commit.set(ref, {entries: [...otherEntries, {variant, rejection}]});
  }
}

/** An approver's earlier rejection of a top-up that quoted `utr`, in any spelling. */
export async function findUtrRejection(
  commit: Commit,
  utr: string,
): Promise<UtrRejection | null> {
  for (const {id, variant} of listUtrKeys(utr)) {
    const stored = await commit.get(utrRejectionsCollection(commit.db).doc(id));
    const match = stored?.entries
      .filter(entry => isSameVariant(entry.variant, variant))
      .at(-1);
    if (match) return match.rejection;
  }
  return null;
}
