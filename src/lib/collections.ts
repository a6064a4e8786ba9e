export function getUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Keeps the first item of each key. */
export function getUniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].map((group) => group[0]);
}

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups in first-seen order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares by code unit, which orders ISO dates and avoids the cost of `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
