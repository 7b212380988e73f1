import { createScanConfirmer, type ScanReading } from '../createScanConfirmer';

const VIN = '1G1ZD5ST4LF104873';
const OTHER_VIN = '4T1G11AK3MU412876';
const INVALID_VIN = '1G1ZD5ST5LF104873';

function createCode39(content: string): ScanReading {
  return { kind: 'code39', content };
}

/** Returns the confirmed VIN, or null, for the same `readings` at each of `timestampsMs`. */
function repeatFrame(readings: ScanReading[], timestampsMs: number[]) {
  const confirmScan = createScanConfirmer();
  return timestampsMs.map(timestampMs => confirmScan(readings, timestampMs)?.vin ?? null);
}

test('confirms a checksummed barcode in one frame', () => {
  expect(repeatFrame([{ kind: 'checksummedBarcode', content: VIN }], [0])).toEqual([VIN]);
});

test.each(['code39', 'text'] as const)('confirms %s in the second frame', kind => {
  expect(repeatFrame([{ kind, content: VIN }], [0, 30])).toEqual([null, VIN]);
});

test('counts two readings in one frame once', () => {
  expect(repeatFrame([createCode39(VIN), createCode39(VIN)], [0])).toEqual([null]);
});

test('does not confirm two frames that disagree', () => {
  const confirmScan = createScanConfirmer();
  confirmScan([createCode39(VIN)], 0);

  expect(confirmScan([createCode39(OTHER_VIN)], 30)).toBeNull();
});

test('keeps the count of text frames across empty barcode frames', () => {
  const confirmScan = createScanConfirmer();
  confirmScan([{ kind: 'text', content: VIN }], 0);
  confirmScan([], 500);

  expect(confirmScan([{ kind: 'text', content: VIN }], 1000)?.vin).toBe(VIN);
});

test('discards a read after five seconds', () => {
  expect(repeatFrame([createCode39(VIN)], [0, 5001])).toEqual([null, null]);
});

test('confirms a wrong check digit only after three seconds', () => {
  const results = repeatFrame([createCode39(INVALID_VIN)], [0, 30, 2999, 3000]);

  expect(results).toEqual([null, null, null, INVALID_VIN]);
});

test('prefers a newly read valid VIN to a steady invalid one', () => {
  const confirmScan = createScanConfirmer();
  confirmScan([createCode39(INVALID_VIN)], 0);
  confirmScan([createCode39(INVALID_VIN)], 1500);

  expect(confirmScan([createCode39(INVALID_VIN), createCode39(VIN)], 3000)).toBeNull();
});

test("returns the paint code when a GM label's two barcodes share a frame", () => {
  const content = `${VIN},2020,1ZD69,02,20,N,XKPRTW,LFV,8555,,`;

  const result = createScanConfirmer()(
    [createCode39(VIN), { kind: 'checksummedBarcode', content }],
    0,
  );

  expect(result).toEqual({ vin: VIN, paintCode: 'WA8555' });
});
