import zipcodes from 'zipcodes';

export interface SampleDealer {
  name: string;
  zip: string;
}

/** A central ZIP code of each of the 40 largest metro areas, from New York to Milwaukee. */
const METRO_ZIPS = `
  10001 90012 60601 75201 77002 33130 20001 30303 19102 85004
  02108 92501 94102 48226 98101 55401 33602 92101 80202 32801
  28202 21201 63101 78205 78701 97204 95814 15222 89101 45202
  64106 43215 46204 44113 37203 95113 23451 32202 02903 53202`
  .trim()
  .split(/\s+/);

const DEALER_NAMES = [
  'Sample Motors',
  'Example Auto Group',
  'Demo Car Company',
  'Fictional Auto Sales',
  'Imaginary Motorcars',
  'Pretend Auto Outlet',
  'Make-Believe Motors',
  'Hypothetical Autos',
];

const METRO_RADIUS_MILES = 35;
/** Suburbs are numbered within a few hundred of their city. */
const ZIP_SEARCH_RANGE = 600;

function listNearbyZips(centerZip: string): string[] {
  return Array.from({ length: 2 * ZIP_SEARCH_RANGE }, (_, index) =>
    String(Number(centerZip) - ZIP_SEARCH_RANGE + index).padStart(5, '0'),
  ).filter(zip => (zipcodes.distance(centerZip, zip) ?? Infinity) <= METRO_RADIUS_MILES);
}

/** Returns the dealers of each metro area, spread over its ZIP codes. */
export function listDealersByMetro(): SampleDealer[][] {
  return METRO_ZIPS.map(centerZip => {
    const zips = listNearbyZips(centerZip);
    return DEALER_NAMES.map((name, index) => ({
      name,
      zip: zips[Math.floor((index * zips.length) / DEALER_NAMES.length)] ?? centerZip,
    }));
  });
}
