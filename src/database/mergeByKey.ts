/** Returns the union in ascending key order. An update replaces the item with its key. */
export function mergeByKey<Item>(
  items: Item[],
  updates: Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  const itemsByKey = new Map(
    [...items, ...updates].map(item => [getKey(item), item]),
  );
  return [...itemsByKey.values()].sort((first, second) =>
    getKey(first) < getKey(second) ? -1 : 1,
  );
}
