import { formatDollars } from '../format';
import { parseNumberInput } from '../parseNumberInput';

const PRICE_RULE = { minimum: 0, maximum: 100_000, formatValue: formatDollars };
const RATE_RULE = { minimum: 0, maximum: 30, formatValue: String, allowsDecimals: true };

test.each(['30000', '30,000', '$30,000', ' $ 30 000 ', '30k', '$30,000.00', '30,000 USD'])(
  'parses %j as 30000',
  text => {
    expect(parseNumberInput(text, PRICE_RULE)).toEqual({ value: 30_000, error: null });
  },
);

test.each(['6.9', '6.9%', '6,9'])('parses the rate %j as 6.9', text => {
  expect(parseNumberInput(text, RATE_RULE).value).toBe(6.9);
});

test('returns neither a value nor an error for blank text', () => {
  expect(parseNumberInput('  ', PRICE_RULE)).toEqual({ value: null, error: null });
});

test.each(['abc', '1e3', '30,00', '1.2.3'])('rejects %j as not a number', text => {
  expect(parseNumberInput(text, PRICE_RULE).error).toBe('Enter a number.');
});

test.each(['-1', '100001'])('names the allowed range for %j', text => {
  expect(parseNumberInput(text, PRICE_RULE).error).toBe('Enter $0 to $100,000.');
});
