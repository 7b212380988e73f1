import { formatRenewal } from '../profile';

test.each([
  ['2027-02-08T12:00:00', true, 'Renews Feb 8, 2027'],
  ['2027-02-08T12:00:00', false, 'Ends Feb 8, 2027'],
  [null, false, 'No end date'],
])('formats expiresAt %s with willRenew %s as "%s"', (expiresAt, willRenew, expectedText) => {
  expect(formatRenewal({ tier: 'tier1', source: 'appStore', expiresAt, willRenew })).toBe(
    expectedText,
  );
});
