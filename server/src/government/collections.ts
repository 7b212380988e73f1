export function listDistinct<T>(values: readonly T[]): T[] {
  return [...new Set(values)];
}

/** Returns the value that all of `values` share, or null if they differ or there are none. */
export function findCommonValue<T>(values: readonly T[]): T | null {
  const [first = null] = values;
  return values.every(value => value === first) ? first : null;
}

/** Filters by the first of `predicates` that accepts any item. Returns all `items` if none does. */
export function preferItems<T>(items: T[], ...predicates: ((item: T) => boolean)[]): T[] {
  const predicate = predicates.find(candidate => items.some(candidate));
  return predicate ? items.filter(predicate) : items;
}

interface KeyValueStore<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function getOrCreate<Key, Value>(
  store: KeyValueStore<NoInfer<Key>, NoInfer<Value>>,
  key: Key,
  createValue: () => Value,
): Value {
  let value = store.get(key);
  if (value === undefined) {
    value = createValue();
    store.set(key, value);
  }
  return value;
}
