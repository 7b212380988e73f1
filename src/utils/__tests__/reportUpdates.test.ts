import {
  applySnapshot,
  findUpdates,
  markSnapshotViewed,
  type ReportSnapshot,
} from '../reportUpdates';

const FIRST_RECALL = { campaignNumber: '20V001000', component: 'Air bags' };
const SECOND_RECALL = { campaignNumber: '26V002000', component: 'Steering' };

function applySnapshots(...snapshots: ReportSnapshot[]) {
  return snapshots.reduce(applySnapshot, applySnapshot(undefined, {}));
}

test.each<[string, ReportSnapshot[]]>([
  ['a first download', [{ recalls: [FIRST_RECALL], listingPrice: 20_000 }]],
  ['a section that was unavailable', [{}, { recalls: [FIRST_RECALL] }]],
  ['a higher price', [{ listingPrice: 20_000 }, { listingPrice: 21_000 }]],
  [
    'a cut that stays above the viewed price',
    [20_000, 22_000, 21_000].map(listingPrice => ({ listingPrice })),
  ],
  [
    'a cut on a removed listing',
    [20_000, 19_000, undefined].map(listingPrice => ({ listingPrice })),
  ],
])('%s is not an update', (_, snapshots) => {
  expect(findUpdates(applySnapshots(...snapshots))).toBeNull();
});

test('finds a new campaign when the count is unchanged', () => {
  const pair = applySnapshots({ recalls: [FIRST_RECALL] }, { recalls: [SECOND_RECALL] });

  expect(findUpdates(pair)?.newRecalls).toEqual([SECOND_RECALL]);
});

test('finds the first campaign of a vehicle that had none', () => {
  const pair = applySnapshots({ recalls: [] }, { recalls: [FIRST_RECALL] });

  expect(findUpdates(pair)?.newRecalls).toEqual([FIRST_RECALL]);
});

test('measures a price drop from the last viewed price', () => {
  const viewedPair = markSnapshotViewed(
    applySnapshots({ listingPrice: 21_000 }, { listingPrice: 20_000 }),
  );

  const updates = findUpdates(applySnapshot(viewedPair, { listingPrice: 19_500 }));

  expect(updates?.priceDrop).toEqual({ amount: 500, price: 19_500 });
});
