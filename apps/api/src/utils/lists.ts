// Small helpers for lists.

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keysOf: (item: Item) => Key[]
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** The first item that costs least. One that costs Infinity is never chosen. */
export function leastBy<Item>(
  items: Iterable<Item>,
  costOf: (item: Item) => number
): Item | undefined {
  let least: Item | undefined;
  let leastCost = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < leastCost) [least, leastCost] = [item, cost];
  }
  return least;
}

export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);
