import fc from 'fast-check';
import { calculateCheckDigit } from '../checkDigit';
import { extractVinFromBarcode, extractVinFromText } from '../extractVin';
import { extractPaintCode } from '../findVinCandidates';

const VIN = '1FTEW1EP0LFA48213';
const OTHER_VIN = '4T1G11AK3MU412876';
const GM_VIN = '1G1ZD5ST4LF104873';
const GM_LABEL = `${GM_VIN},2020,1ZD69,02,20,N,XKPRTW,AR9 FE9 LFV,8624,,,,`;
const AAMVA_HEADER = '@\n\u001e\rAAMVA6360550102VH00390040RG00790031';

describe('extractVinFromBarcode', () => {
  test.each([
    ['a bare VIN', VIN],
    ['an import prefix', `I${VIN}`],
    ['start and stop characters', `*${VIN}*\r\n`],
    ['a comma-separated list', `${VIN},2020,W1E,${OTHER_VIN}`],
    [
      'a URL parameter after another valid field',
      `https://example.com/?id=${OTHER_VIN}&vin=${VIN}`,
    ],
    ['a lower-case URL path', `https://example.com/used/2020-ford-${VIN.toLowerCase()}.html`],
    ['a percent-encoded URL', `https://example.com/go?to=%2Fcars%2F${VIN}%3Fa`],
    ['a registration', `${AAMVA_HEADER}VH\nVAKFORD\nVAD${VIN}\n`],
    ['a registration whose first element is the VIN', `${AAMVA_HEADER}VHVAD${VIN}\n`],
  ])('reads %s', (_, payload) => {
    expect(extractVinFromBarcode(payload)).toBe(VIN);
  });

  test.each([
    ['an empty payload', ''],
    ['a wrong check digit', '1FTEW1EP1LFA48213'],
    ['a VIN inside a longer serial number', `77${VIN}`],
    ['a 17-digit number that passes the check digit', '11111111111111111'],
    ["a driver's license", `@\n\u001e\rANSI 636055080102DL\nDCF ${VIN}\n`],
  ])('returns null for %s', (_, payload) => {
    expect(extractVinFromBarcode(payload)).toBeNull();
  });
});

describe('extractVinFromText', () => {
  test.each([
    ['a labeled VIN', `V.I.N.: ${VIN} TYPE: TRUCK`],
    ['a label with no space after it', `VIN${VIN}`],
    ['I and O for 1 and 0', 'IFTEWIEPOLFA482I3'],
    ['fragments of one line', 'DATE 02/20\n1FTEW 1EP0 LFA48213'],
    ['fragments between label words', 'GVWR 6600 LB VIN 1FT EW1EP0 LFA48213 TRUCK'],
  ])('reads %s', (_, text) => {
    expect(extractVinFromText(text)).toBe(VIN);
  });

  test.each([
    ['fragments of two lines', '1FTEW1EP0\nLFA48213'],
    ['B read for 8, which is never repaired', '1FTEW1EP0LFA4B213'],
    ['a tire label', 'TIRES 275/65R18 116T\nRIMS 18X7.5J AT 240 KPA 35 PSI COLD'],
  ])('returns null for %s', (_, text) => {
    expect(extractVinFromText(text)).toBeNull();
  });
});

describe('extractPaintCode', () => {
  test("returns a GM label's code with the WA prefix", () => {
    expect(extractPaintCode(GM_LABEL)).toBe('WA8624');
  });

  test.each([GM_VIN, GM_LABEL.replace('8624', ''), 'A,B,C,D,E,F,G,H,8624'])(
    'returns null for %s',
    payload => {
      expect(extractPaintCode(payload)).toBeNull();
    },
  );
});

describe('generated VINs in label text', () => {
  const RUN_OPTIONS = { seed: 565, numRuns: 5000 };
  const generatedVin = fc
    .stringMatching(
      /^[1-5JKSWY][A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{7}[A-HJ-NPR-TV-Y1-9][A-HJ-NPR-Z0-9]{2}\d{5}$/,
    )
    .map(vin => vin.slice(0, 8) + calculateCheckDigit(vin) + vin.slice(9));
  const weight = fc.integer({ min: 1000, max: 14_000 });
  const prefix = fc.oneof(
    fc.constantFrom('', 'VIN: ', 'VIN', 'VIN NO. ', 'MFD BY MOTOR CO 03/19\n', '*'),
    weight.map(pounds => `GVWR ${pounds} LBS `),
    weight.map(pounds => `GAWR RR ${pounds} `),
  );
  const suffix = fc.oneof(
    fc.constantFrom('', ' PASSENGER CAR', '\nMADE IN USA', ' 235/40R19', '*'),
    weight.map(pounds => ` ${pounds} KG`),
  );

  test.each([extractVinFromText, extractVinFromBarcode])('%p returns the whole VIN', extractVin => {
    fc.assert(
      fc.property(
        prefix,
        fc.constantFrom('', ' I'),
        generatedVin,
        suffix,
        (before, importPrefix, vin, after) => {
          expect(extractVin(before + importPrefix + vin + after)).toBe(vin);
        },
      ),
      RUN_OPTIONS,
    );
  });

  test('a VIN split by a space never yields a different VIN', () => {
    fc.assert(
      fc.property(
        prefix,
        generatedVin,
        fc.integer({ min: 1, max: 16 }),
        suffix,
        (before, vin, index, after) => {
          const text = `${before}${vin.slice(0, index)} ${vin.slice(index)}${after}`;
          expect([vin, null]).toContain(extractVinFromText(text));
        },
      ),
      RUN_OPTIONS,
    );
  });
});
