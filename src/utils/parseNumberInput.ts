export interface NumberRule {
  minimum: number;
  maximum: number;
  formatValue: (value: number) => string;
  /** Without it, an entry is rounded to an integer. */
  allowsDecimals?: boolean;
}

/** Both fields are null for an empty entry. */
export type NumberEntry = { value: number | null; error: null } | { value: null; error: string };

const UNITS_AND_SPACES = /[\s$%]|usd|miles?|mi\.?|months?|mos?\.?|mpg/g;
const GROUPED_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^(-?(?:\d+\.?\d*|\.\d+))(k?)$/;

/** Reads a number as people type it: "$30,000", "6.9%", "58k miles". */
export function parseNumberInput(text: string, rule: NumberRule): NumberEntry {
  const compactText = text.toLowerCase().replace(UNITS_AND_SPACES, '');
  if (compactText === '') return { value: null, error: null };

  const match = DECIMAL_NUMBER.exec(normalizeCommas(compactText, rule));
  if (!match) return { value: null, error: 'Enter a number.' };

  const [, digits, thousandsSuffix] = match;
  const exactValue = Number(digits) * (thousandsSuffix ? 1000 : 1);
  const value = rule.allowsDecimals ? exactValue : Math.round(exactValue);
  if (value < rule.minimum || value > rule.maximum) {
    const range = `${rule.formatValue(rule.minimum)} to ${rule.formatValue(rule.maximum)}`;
    return { value: null, error: `Enter ${range}.` };
  }
  return { value, error: null };
}

function normalizeCommas(text: string, rule: NumberRule): string {
  if (GROUPED_THOUSANDS.test(text)) return text.replaceAll(',', '');
  // The decimal keypad of a phone set to some regions has a comma and no period.
  return rule.allowsDecimals ? text.replace(',', '.') : text;
}
