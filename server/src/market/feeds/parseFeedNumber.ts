const UNIT_PATTERN = /us\$|\$|usd|miles?|mi\b\.?|kilomet(er|re)s?|kms?/g;
const GROUPED_PATTERN =
  /^(?<whole>[1-9]\d{0,2}([,.\s'’])\d{3}(?:\2\d{3})*)(?:[.,](?<fraction>\d{1,2}))?$/;
const PLAIN_PATTERN = /^(?<whole>\d+)(?:[.,](?<fraction>\d*(?:e\+?\d+)?))?$/;

/**
 * Returns the price or distance in `text`, such as "$21,450", "78194.00 USD" or "58k miles". Returns
 * null if it has no digit ("Call for price"), and NaN if it is not one non-negative number.
 */
export function parseFeedNumber(text: string): number | null {
  const quantity = text.normalize('NFKC').toLowerCase().replace(UNIT_PATTERN, '').trim();
  if (!/\d/.test(quantity)) return null;

  const multiplier = quantity.endsWith('k') ? 1000 : 1;
  const digits = quantity.replace(/ ?k$/, '');
  const groups = (GROUPED_PATTERN.exec(digits) ?? PLAIN_PATTERN.exec(digits))?.groups;
  if (!groups?.whole) return NaN;
  return Number(`${groups.whole.replace(/\D/g, '')}.${groups.fraction ?? ''}`) * multiplier;
}
