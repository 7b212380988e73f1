export interface Layout<Key extends string> {
  order: Key[];
  hidden: Key[];
}

/**
 * Fits `storedLayout` to the modules of this release. Unknown keys are dropped. A new key follows
 * its predecessor in `defaultOrder`, which keeps related cards together.
 */
export function resolveLayout<Key extends string>(
  defaultOrder: readonly Key[],
  storedLayout: Layout<string> = { order: [], hidden: [] },
): Layout<Key> {
  const order = defaultOrder
    .filter(key => storedLayout.order.includes(key))
    .sort(
      (first, second) => storedLayout.order.indexOf(first) - storedLayout.order.indexOf(second),
    );

  // Keys with no predecessor go before their successor, so that the user's first card stays first.
  const firstStoredKey = defaultOrder.find(key => order.includes(key));
  let insertionIndex = firstStoredKey === undefined ? 0 : order.indexOf(firstStoredKey);
  for (const key of defaultOrder) {
    if (!order.includes(key)) order.splice(insertionIndex, 0, key);
    insertionIndex = order.indexOf(key) + 1;
  }
  return { order, hidden: defaultOrder.filter(key => storedLayout.hidden.includes(key)) };
}

export function listVisibleKeys<Key extends string>({ order, hidden }: Layout<Key>): Key[] {
  return order.filter(key => !hidden.includes(key));
}

export function setKeyVisibility<Key extends string>(
  layout: Layout<Key>,
  key: Key,
  isVisible: boolean,
): Layout<Key> {
  const otherHiddenKeys = layout.hidden.filter(hiddenKey => hiddenKey !== key);
  return { ...layout, hidden: isVisible ? otherHiddenKeys : [...otherHiddenKeys, key] };
}

/** Compares two layouts of the same keys. The order of `hidden` has no meaning. */
export function areLayoutsEqual(first: Layout<string>, second: Layout<string>): boolean {
  return first.order.every(
    (key, index) =>
      key === second.order[index] && first.hidden.includes(key) === second.hidden.includes(key),
  );
}
