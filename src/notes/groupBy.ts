/** Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export function addToGroup<T, Key>(groups: Map<Key, T[]>, key: Key, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Derives a value once for each list. A markup's lists keep their identity until one of their records changes. */
export function perList<T, Value>(derive: (list: readonly T[]) => Value): (list: readonly T[]) => Value {
  const known = new WeakMap<readonly T[], Value>();
  return (list) => {
    if (!known.has(list)) known.set(list, derive(list));
    return known.get(list)!;
  };
}
