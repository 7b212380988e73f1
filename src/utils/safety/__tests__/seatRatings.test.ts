import { listSeatRatings } from '../seatRatings';

test("returns the lowest of a seat's test results", () => {
  const [driver] = listSeatRatings([
    { key: 'frontalDriver', label: 'Frontal', stars: 5 },
    { key: 'sidePole', label: 'Pole', stars: 2 },
  ]);

  expect(driver?.lowestStars).toBe(2);
});

test('returns null for a seat without a test', () => {
  expect(listSeatRatings([]).map(rating => rating.lowestStars)).toEqual([null, null, null]);
});
