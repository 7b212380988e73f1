import { normalizeVinInput } from '../normalizeVinInput';

test.each([
  '1hgcm82633a004352',
  ' 1HG CM826 3 3A 004352\n',
  '1HG-CM826-33A–004352',
  'VIN: 1HGCM82633A004352',
  'vin#1hg cm826 33a004352',
  'VIN1HGCM82633A004352',
  'V.I.N. No. 1HG CM826 33A004352',
  'VIN Number: 1HG CM826 33A004352',
  '2003 Honda Accord EX, 1HGCM82633A004352, $4,500',
  '１ＨＧＣＭ８２６３３Ａ００４３５２',
])('normalizes %j to the VIN', text => {
  expect(normalizeVinInput(text)).toBe('1HGCM82633A004352');
});
