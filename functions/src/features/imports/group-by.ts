/** `Map.groupBy`, which Node 20 lacks. An item whose key is `null` is omitted. */
export function groupByKey<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
