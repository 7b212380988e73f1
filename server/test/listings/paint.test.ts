import { expect, test } from 'vitest';
import { estimatePaintHex } from '../../src/market/paint/estimatePaintHex.ts';
import { buildVin } from '../support/buildVehicle.ts';
import { createFeedFixture, type FeedRecord } from '../support/createFeedFixture.ts';

test.each<[string, FeedRecord, object]>([
  [
    "returns the feed's name, code and swatch",
    { Color: 'SEA GLASS', Ext_Color_Code: 'g-1', ExtColorHexCode: 'aabbcc' },
    { paintName: 'Sea Glass', paintCode: 'G-1', paintHex: '#AABBCC' },
  ],
  [
    'names a known code',
    { Ext_Color_Code: 'NH731P' },
    { paintName: 'Crystal Black Pearl', paintCode: 'NH-731P', paintHex: '#14151A' },
  ],
  [
    'infers no code from a name',
    { Color: 'Modern Steel' },
    { paintCode: null, paintHex: '#5A5D62' },
  ],
  ['has no swatch for a name without a color word', { Color: 'Area 51' }, { paintHex: null }],
  ['treats a placeholder as unknown', { Color: 'N/A' }, { paintName: null }],
])('%s', async (_title, record, expected) => {
  const fixture = createFeedFixture();

  await fixture.importRecords([record]);

  expect(fixture.readPaint()).toMatchObject(expected);
});

test("builds the model's palette from listings, most common first and one spelling each", async () => {
  const fixture = createFeedFixture();
  const colors = ['Blue', 'Satin Silver', 'Satin Silver', 'SATIN SILVER METALLIC'];

  await fixture.importRecords(colors.map((Color, index) => ({ VIN: buildVin(index), Color })));

  expect(fixture.readPaint()).toMatchObject({
    paintName: null,
    paletteScope: 'model',
    palette: [{ name: 'Satin Silver' }, { name: 'Blue' }],
  });
});

test("offers the make's codes when no listing of the model names a color", () => {
  expect(createFeedFixture().readPaint()).toMatchObject({
    paletteScope: 'make',
    palette: expect.arrayContaining([expect.objectContaining({ code: 'NH-731P' })]),
  });
});

test('estimates a swatch from the last color word', () => {
  expect(estimatePaintHex('Obsidian Blue Pearl')).toBe('#25508F');
});
