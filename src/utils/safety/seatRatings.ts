import type { CrashTest } from '../../services/api/generated/schema';

export type Seat = 'driver' | 'frontPassenger' | 'rearPassenger';

interface SeatRating {
  seat: Seat;
  label: string;
  /** Null when no test rates the seat. */
  lowestStars: number | null;
}

const SEATS: { seat: Seat; label: string; testKeys: CrashTest['key'][] }[] = [
  { seat: 'driver', label: 'Driver', testKeys: ['frontalDriver', 'sideDriver', 'sidePole'] },
  { seat: 'frontPassenger', label: 'Front passenger', testKeys: ['frontalPassenger'] },
  { seat: 'rearPassenger', label: 'Rear passenger', testKeys: ['sideRearPassenger'] },
];

/** Returns the lowest result among `crashTests` for each seat that NHTSA instruments. */
export function listSeatRatings(crashTests: CrashTest[]): SeatRating[] {
  return SEATS.map(({ seat, label, testKeys }) => {
    const stars = crashTests.filter(({ key }) => testKeys.includes(key)).map(test => test.stars);
    return { seat, label, lowestStars: stars.length > 0 ? Math.min(...stars) : null };
  });
}
