import { matchText, type TextRules } from '../../decoder/display/textRules.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { ImportError } from '../../imports/ImportError.ts';
import type { Powertrain } from '../names/qualifiers.ts';
import type { ElectricEconomy, EpaConfiguration, FuelGrade } from './fuelEconomySchema.ts';

export const EPA_COLUMNS = [
  'id',
  'year',
  'make',
  'model',
  'displ',
  'cylinders',
  'tCharger',
  'eng_dscr',
  'startStop',
  'trany',
  'drive',
  'atvType',
  'fuelType1',
  'city08',
  'highway08',
  'comb08',
  'cityA08',
  'highwayA08',
  'combA08',
  'combE',
  'range',
  'rangeA',
  'charge240',
  'combinedUF',
  'co2TailpipeGpm',
  'ghgScore',
  'modifiedOn',
] as const;

export type EpaRow = Record<(typeof EPA_COLUMNS)[number], string>;

/** One configuration that EPA rated, in the terms of a decoded `Vehicle`. */
export interface EpaVehicle extends Pick<
  Vehicle,
  'displacementLiters' | 'cylinderCount' | 'transmission' | 'drivetrain'
> {
  powertrain: Powertrain;
  isMildHybrid: boolean;
  isTurbocharged: boolean;
  isFlexFuel: boolean;
  hasStopStart: boolean;
  hasManualMode: boolean;
  economy: Omit<EpaConfiguration, 'label'>;
}

const POWERTRAIN_RULES: TextRules<Powertrain> = [
  [/^Plug-in/, 'plugInHybrid'],
  [/^Hybrid/, 'hybrid'],
  [/^EV/, 'electric'],
  [/FCV/, 'fuelCell'],
  [/^CNG/, 'other'],
];

const FUEL_GRADE_RULES: TextRules<FuelGrade> = [
  [/^Regular/, 'regular'],
  [/^Midgrade/, 'midgrade'],
  [/^Premium/, 'premium'],
  [/^Diesel/, 'diesel'],
  [/^Electricity/, 'electricity'],
  [/^Hydrogen/, 'hydrogen'],
];

/** Matched against `<drive>|<model>`: older rows tell AWD from 4WD only in the model name. */
const DRIVETRAIN_RULES: TextRules<Vehicle['drivetrain']> = [
  [/^Front/, 'FWD'],
  [/^Rear/, 'RWD'],
  [/^2-Wheel/, '2WD'],
  [/^4-Wheel or All.*\|.*(4WD|4x4)/i, '4WD'],
  [/^(4-Wheel or )?All/, 'AWD'],
  [/^(Part-time )?4-Wheel/, '4WD'],
];

/** In EPA's codes AV is continuously variable, and the number is the count of gears. */
function formatTransmission(text: string): string | null {
  if (/variable|\(AV/.test(text)) return 'CVT';
  const [, style, speedCount] = /^(Automatic|Manual)\D*(\d+)/.exec(text) ?? [];
  return style
    ? `${speedCount === '1' ? 'Single' : speedCount}-speed ${style.toLowerCase()}`
    : null;
}

/** EPA writes 0 or -1 for a figure that it does not have. */
function parsePositive(text: string): number | null {
  return Number(text) > 0 ? Number(text) : null;
}

function requirePositive(row: EpaRow, column: keyof EpaRow): number {
  const value = parsePositive(row[column]);
  if (value === null) throw new ImportError(`expected a positive ${column}, got "${row[column]}"`);
  return Math.round(value);
}

/** A plug-in hybrid's electric figures are in the columns of the alternative fuel. */
function parseElectricEconomy(row: EpaRow, isPlugInHybrid: boolean): ElectricEconomy {
  const rangeMiles = parsePositive(isPlugInHybrid ? row.rangeA : row.range);
  return {
    mpgeCity: requirePositive(row, isPlugInHybrid ? 'cityA08' : 'city08'),
    mpgeHighway: requirePositive(row, isPlugInHybrid ? 'highwayA08' : 'highway08'),
    mpgeCombined: requirePositive(row, isPlugInHybrid ? 'combA08' : 'comb08'),
    kwhPer100Miles: Math.round(Number(row.combE) * 10) / 10,
    rangeMiles: rangeMiles && Math.round(rangeMiles),
    chargeHours: parsePositive(row.charge240),
    electricShare: isPlugInHybrid ? Number(row.combinedUF) : 1,
  };
}

export function parseEpaRow(row: EpaRow): EpaVehicle {
  const fuelGrade = matchText(row.fuelType1, FUEL_GRADE_RULES) ?? 'other';
  const powertrain =
    fuelGrade === 'diesel' ? 'diesel' : (matchText(row.atvType, POWERTRAIN_RULES) ?? 'gasoline');
  const isPlugInHybrid = powertrain === 'plugInHybrid';
  const hasEngine = fuelGrade !== 'electricity' && fuelGrade !== 'hydrogen';
  const transmission = formatTransmission(row.trany);
  const co2GramsPerMile = hasEngine ? parsePositive(row.co2TailpipeGpm) : 0;
  return {
    displacementLiters: parsePositive(row.displ),
    cylinderCount: parsePositive(row.cylinders),
    // EPA codes the fixed gear of some electric motors as variable.
    transmission: hasEngine || transmission !== 'CVT' ? transmission : null,
    drivetrain: matchText(`${row.drive}|${row.model}`, DRIVETRAIN_RULES),
    powertrain,
    isMildHybrid: /Mild Hybrid|MHEV|eAssist/i.test(`${row.eng_dscr} ${row.model}`),
    isTurbocharged: row.tCharger === 'T',
    isFlexFuel: row.atvType === 'FFV',
    hasStopStart: row.startStop === 'Y',
    hasManualMode: /S\d/.test(row.trany),
    economy: {
      id: requirePositive(row, 'id'),
      mpgCity: requirePositive(row, 'city08'),
      mpgHighway: requirePositive(row, 'highway08'),
      mpgCombined: requirePositive(row, 'comb08'),
      unit: hasEngine ? 'mpg' : 'mpge',
      fuelGrade,
      electric:
        isPlugInHybrid || powertrain === 'electric'
          ? parseElectricEconomy(row, isPlugInHybrid)
          : null,
      co2GramsPerMile: co2GramsPerMile && Math.round(co2GramsPerMile),
      greenhouseGasScore: parsePositive(row.ghgScore),
    },
  };
}
