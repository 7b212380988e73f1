import type { VpicQueries, WmiRow } from './createVpicQueries.ts';

/** The codes of VIN position 10, from `FIRST_CODE_YEAR`. They repeat every 30 years. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODE_YEAR = 2010;
const CYCLE_YEARS = YEAR_CODES.length;
const MAX_YEARS_AHEAD = 2;

const VEHICLE_TYPE = { passengerCar: 2, truck: 3, multipurpose: 7 };
const LIGHT_TRUCK_TYPE = 1;

export function getWmi(vin: string): string {
  return vin[2] === '9' ? vin.slice(0, 3) + vin.slice(11, 14) : vin.slice(0, 3);
}

/** Returns `vin` without its serial number and with `*` for its check digit. */
export function getVinDescriptor(vin: string): string {
  return `${vin.slice(0, 8)}*${vin.slice(9, vin[2] === '9' ? 14 : 11)}`;
}

function isLightVehicle({ vehicleTypeId, truckTypeId }: WmiRow): boolean {
  return (
    vehicleTypeId === VEHICLE_TYPE.passengerCar ||
    vehicleTypeId === VEHICLE_TYPE.multipurpose ||
    (vehicleTypeId === VEHICLE_TYPE.truck && truckTypeId === LIGHT_TRUCK_TYPE)
  );
}

/** Returns the model years that `vin` can have and for which its WMI has a schema, latest first. */
export function listCandidateYears(
  queries: VpicQueries,
  vin: string,
  wmi: WmiRow,
  currentYear: number,
): number[] {
  const overrideYear = queries.yearOverride.get(getVinDescriptor(vin));
  if (overrideYear) {
    return [overrideYear];
  }
  const codeIndex = YEAR_CODES.indexOf(vin.charAt(9));
  if (codeIndex === -1) {
    return [];
  }

  const laterYear = FIRST_CODE_YEAR + codeIndex;
  const years = [laterYear, laterYear - CYCLE_YEARS].filter(
    year => year <= currentYear + MAX_YEARS_AHEAD && queries.hasSchema.get({ wmi: wmi.wmi, year }),
  );
  if (!isLightVehicle(wmi)) {
    return years;
  }
  // On a light vehicle, a digit at position 7 selects the earlier cycle and a letter the later one.
  return /\d/.test(vin.charAt(6)) ? years.slice(-1) : years.slice(0, 1);
}
