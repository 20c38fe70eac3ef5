import type {TruncatedList} from '@contract';

/** Bounds the size of a reply. */
const MAX_LIST_LENGTH = 500;

export function truncateList<Item>(items: Item[]): TruncatedList<Item> {
  return {items: items.slice(0, MAX_LIST_LENGTH), count: items.length};
}
