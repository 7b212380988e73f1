import { describe, expect, test } from 'vitest';
import { createVinDecoder, type VinDecoder } from '../../src/decoder/createVinDecoder.ts';
import { ELEMENT } from '../../src/decoder/vpic/elements.ts';
import { openTestCatalog } from '../support/importFiles.ts';
import {
  buildPattern,
  buildVpicDump,
  buildWmi,
  COMET_VIN,
  type DumpTables,
  importVpicDump,
} from '../support/vpicDump.ts';

async function createDecoder(tables: DumpTables = {}): Promise<VinDecoder> {
  const catalog = openTestCatalog();
  await importVpicDump(catalog, buildVpicDump(tables));
  return createVinDecoder(catalog, () => new Date('2026-06-01'));
}

test('decodes year, make and model, and leaves unreported fields null', async () => {
  const { decodeVin } = await createDecoder();

  expect(decodeVin(COMET_VIN)).toMatchObject({
    year: 2019,
    make: 'ACME',
    model: 'Comet',
    trim: null,
    horsepower: null,
    powertrain: null,
  });
});

test.each([
  ['an unknown WMI', '11111111111111111'],
  ['no model pattern', '1ACZZ1F30KA000001'],
  ['an invalid year code', '1ACCV1F30UA000001'],
  ['a year without a schema', '1ACCV1F30AA000001'],
  ['16 characters', COMET_VIN.slice(0, 16)],
])('returns null for a VIN with %s', async (_, vin) => {
  const { decodeVin } = await createDecoder();

  expect(decodeVin(vin)).toBeNull();
});

describe('WMI', () => {
  const link = { wmiid: 2, vinschemaid: 1, yearfrom: 2015 };

  test('includes positions 12-14 when position 3 is 9', async () => {
    const { decodeVin } = await createDecoder({ wmi: [buildWmi('1A9123')], wmi_vinschema: [link] });

    expect(decodeVin('1A9CV1F30KA123001')?.model).toBe('Comet');
    expect(decodeVin('1A9CV1F30KA124001')).toBeNull();
  });

  test('is ignored before its public availability date', async () => {
    const wmi = buildWmi('2AC', { publicavailabilitydate: '2027-01-01 00:00:00' });
    const { decodeVin } = await createDecoder({ wmi: [wmi], wmi_vinschema: [link] });

    expect(decodeVin('2ACCV1F30KA000001')).toBeNull();
  });
});

describe('model year', () => {
  const bothCycles = {
    wmi_vinschema: [{ wmiid: 1, vinschemaid: 1, yearfrom: 1981, yearto: 2009 }],
  };

  test.each([
    ['a letter at position 7 selects the later cycle', '1ACCV1F30KA000001', 2019],
    ['a digit at position 7 selects the earlier cycle', '1ACCV1530KA000001', 1989],
    ['a year over two years ahead selects the earlier cycle', '1ACCV1F305A000001', 2005],
  ])('%s', async (_, vin, expectedYear) => {
    const { decodeVin } = await createDecoder(bothCycles);

    expect(decodeVin(vin)?.year).toBe(expectedYear);
  });

  test('uses the other cycle when the selected one has no schema', async () => {
    const { decodeVin } = await createDecoder();

    expect(decodeVin('1ACCV1530KA000001')?.year).toBe(2019);
  });

  test('follows a VIN descriptor override', async () => {
    const { decodeVin } = await createDecoder({
      vindescriptor: [{ descriptor: '1ACCV1F3*KA', modelyear: 2020 }],
    });

    expect(decodeVin(COMET_VIN)?.year).toBe(2020);
  });

  test.each([
    ['the cycle that decodes more elements', '2ACCV1F30KA000001', 1989],
    ['the cycle without invalid characters', '2ACCV1G30KA000001', 2019],
  ])('of a heavy truck is %s', async (_, vin, expectedYear) => {
    const { decodeVin } = await createDecoder({
      wmi: [buildWmi('2AC', { vehicletypeid: 3 })],
      vinschema: [{}],
      wmi_vinschema: [
        { wmiid: 2, vinschemaid: 1, yearfrom: 2015 },
        { wmiid: 2, vinschemaid: 2, yearfrom: 1985, yearto: 1990 },
      ],
      pattern: [
        buildPattern('CV1', 'modelId', 2, { vinschemaid: 2 }),
        buildPattern('***F', 'trim', 'Hauler', { vinschemaid: 2 }),
      ],
    });

    expect(decodeVin(vin)?.year).toBe(expectedYear);
  });
});

describe('patterns', () => {
  test.each([
    ['**1F', 'Sport'],
    ['[A-D]V', 'Sport'],
    ['[D-F]V', null],
    ['[1-A-JT]V', 'Sport'],
    ['*****|*A', 'Sport'],
    ['*****|*B', null],
    ['V1', null],
  ])('the key %s gives the trim %s', async (keys, expectedTrim) => {
    const { decodeVin } = await createDecoder({ pattern: [buildPattern(keys, 'trim', 'Sport')] });

    expect(decodeVin(COMET_VIN)?.trim).toBe(expectedTrim);
  });

  test.each([
    [
      'the newer pattern',
      buildPattern('CV1F3', 'trim', 'Expected', { updatedon: '2021-01-01 00:00:00' }),
    ],
    ['the shorter key', buildPattern('C***3', 'trim', 'Expected')],
    ['the lower id', buildPattern('CV1F', 'trim', 'Expected', { id: 0 })],
    [
      'the later schema',
      buildPattern('CV1F3', 'trim', 'Expected', {
        vinschemaid: 2,
        createdon: '2016-01-01 00:00:00',
      }),
    ],
  ])('%s takes precedence', async (_, pattern) => {
    const { decodeVin } = await createDecoder({
      vinschema: [{}],
      wmi_vinschema: [{ wmiid: 1, vinschemaid: 2, yearfrom: 2018 }],
      pattern: [buildPattern('CV1F', 'trim', 'Other'), pattern],
    });

    expect(decodeVin(COMET_VIN)?.trim).toBe('Expected');
  });

  test('a schema that awaits quality control is skipped', async () => {
    const { decodeVin } = await createDecoder({
      vinschema: [{ tobeqced: 't' }],
      wmi_vinschema: [{ wmiid: 1, vinschemaid: 2, yearfrom: 2018 }],
      pattern: [buildPattern('CV1', 'modelId', 2, { vinschemaid: 2 })],
    });

    expect(decodeVin(COMET_VIN)?.model).toBe('Comet');
  });

  test('an attribute id is resolved through its lookup table', async () => {
    const { decodeVin } = await createDecoder({ pattern: [buildPattern('C', 'driveType', 1)] });

    expect(decodeVin(COMET_VIN)?.drivetrain).toBe('FWD');
  });
});

test('an engine model fills only the elements that patterns leave absent', async () => {
  const { decodeVin } = await createDecoder({
    pattern: [buildPattern('C', 'engineModel', ' x15 '), buildPattern('C', 'horsepower', 190)],
    enginemodel: [{ name: 'X15' }],
    enginemodelpattern: [
      { enginemodelid: 1, elementid: ELEMENT.cylinderCount, attributeid: 4 },
      { enginemodelid: 1, elementid: ELEMENT.horsepower, attributeid: 150 },
    ],
  });

  expect(decodeVin(COMET_VIN)).toMatchObject({ cylinderCount: 4, horsepower: 190 });
});

test.each([
  ['applies to its trim and year', COMET_VIN, 26_000],
  ['does not apply to another trim', '1ACCV1F40KA000001', null],
  ['does not apply to another year', '1ACCV1F30LA000001', null],
])('a vehicle spec %s', async (_, vin, expectedMsrp) => {
  const { decodeVin } = await createDecoder({
    pattern: [buildPattern('CV1F3', 'trim', 'Sport')],
    vehiclespecschema: [{ makeid: 1, vehicletypeid: 2 }],
    vehiclespecschema_model: [{ vehiclespecschemaid: 1, modelid: 1 }],
    vehiclespecschema_year: [{ vehiclespecschemaid: 1, year: 2019 }],
    vspecschemapattern: [{ schemaid: 1 }],
    vehiclespecpattern: [
      { vspecschemapatternid: 1, iskey: 't', elementid: ELEMENT.trim, attributeid: 'SPORT' },
      {
        vspecschemapatternid: 1,
        iskey: 'f',
        elementid: ELEMENT.basePrice,
        attributeid: '26000.00',
      },
    ],
  });

  expect(decodeVin(vin)?.msrp).toBe(expectedMsrp);
});

describe('cache', () => {
  const OTHER_SERIAL_VIN = '1ACCV1F30KA500001';

  test('returns the requested VIN for a cached descriptor', async () => {
    const { decodeVin } = await createDecoder();
    decodeVin(COMET_VIN);

    expect(decodeVin(OTHER_SERIAL_VIN)?.vin).toBe(OTHER_SERIAL_VIN);
  });

  test('separates VINs when a pattern reads the serial number', async () => {
    const { decodeVin } = await createDecoder({
      pattern: [buildPattern('*****|**5', 'trim', 'Sport')],
    });

    expect([COMET_VIN, OTHER_SERIAL_VIN].map(vin => decodeVin(vin)?.trim)).toEqual([null, 'Sport']);
  });

  test('is dropped by an import', async () => {
    const catalog = openTestCatalog();
    const { decodeVin } = createVinDecoder(catalog);
    await importVpicDump(catalog);
    decodeVin(COMET_VIN);

    await importVpicDump(catalog, buildVpicDump({ pattern: [buildPattern('C', 'trim', 'Sport')] }));

    expect(decodeVin(COMET_VIN)?.trim).toBe('Sport');
  });
});
