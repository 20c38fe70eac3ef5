import {type DuesEntry, getRestorationEntryId, istDay} from '@contract';

/** Whether `entry` is a collection of `today` that none of the later `entries` has undone. */
export function isUndoableCollection(
  entry: DuesEntry,
  entries: readonly DuesEntry[],
  today: string,
): boolean {
  return (
    entry.kind === 'collected' &&
    istDay(entry.at) === today &&
    !entries.some(({id}) => id === getRestorationEntryId(entry.id))
  );
}
