/** `changedAt` is in Unix seconds; `id` is the row's id in NHTSA's table. */
type StoredAttribute = [elementId: number, value: string | null, changedAt: number, id: number];

/** One candidate value of a vPIC element. */
export interface Attribute {
  elementId: number;
  value: string | null;
  priority: number;
  changedAt: number;
  key: string;
  id: number;
}

export function parseAttributes(json: string, priority = 0, key = ''): Attribute[] {
  const stored: StoredAttribute[] = JSON.parse(json);
  return stored.map(([elementId, value, changedAt, id]) => ({
    elementId,
    value,
    priority,
    changedAt,
    key,
    id,
  }));
}

function compareKeys(first: string, second: string): number {
  return (
    first.replaceAll('*', '').length - second.replaceAll('*', '').length ||
    first.replace(/[[\]]/g, '').localeCompare(second.replace(/[[\]]/g, ''), 'en')
  );
}

/** NHTSA's order of precedence, best first. The most specific key deliberately does not win. */
function comparePrecedence(first: Attribute, second: Attribute): number {
  return (
    second.priority - first.priority ||
    second.changedAt - first.changedAt ||
    compareKeys(first.key, second.key) ||
    first.id - second.id
  );
}

/** Returns the value with the highest precedence for each element id. */
export function selectValues(attributes: Attribute[]): Map<number, string | null> {
  const bestAttributes = new Map<number, Attribute>();
  const values = new Map<number, string | null>();
  for (const attribute of attributes) {
    const best = bestAttributes.get(attribute.elementId);
    if (!best || comparePrecedence(attribute, best) < 0) {
      bestAttributes.set(attribute.elementId, attribute);
      values.set(attribute.elementId, attribute.value);
    }
  }
  return values;
}
