import type { Vehicle } from '../vehicleSchema.ts';
import { getDisplacementLiters } from '../vpic/displacement.ts';
import { type ElementValues, getNumber, getText } from '../vpic/elements.ts';
import { matchText, type TextRules } from './textRules.ts';
import { capitalizeWord } from './titleCase.ts';

type EngineFigures = Pick<
  Vehicle,
  'displacementLiters' | 'cylinderCount' | 'horsepower' | 'isTurbocharged' | 'batteryKwh'
>;

const LAYOUT_PREFIX_RULES: TextRules<string> = [
  [/^In-?Line/i, 'I'],
  [/^V/i, 'V'],
  [/^W/i, 'W'],
  [/^Horizontal/i, 'flat-'],
];

/** In vPIC any other layout, such as a V4 or an I8, is nearly always an error. */
const COMMON_LAYOUT = /^(I[3-6]|V(6|8|10|12|16)|W(8|12|16)|flat-(4|6|12))$/;

function formatLayout(configuration: string | null, cylinderCount: number | null): string | null {
  if (configuration === 'Rotary') {
    return 'rotary';
  }
  if (cylinderCount === null) {
    return null;
  }
  const prefix = matchText(configuration, LAYOUT_PREFIX_RULES);
  const layout = `${prefix ?? ''}${cylinderCount}`;
  return COMMON_LAYOUT.test(layout) ? layout : `${cylinderCount}-cylinder`;
}

export function formatCombustionEngine(
  figures: EngineFigures,
  configuration: string | null,
): string | null {
  const { displacementLiters, cylinderCount, isTurbocharged } = figures;
  const size = displacementLiters && `${displacementLiters.toFixed(1)}L`;
  const layout = formatLayout(configuration, cylinderCount);
  return size || layout
    ? [size, isTurbocharged && 'turbo', layout].filter(Boolean).join(' ')
    : null;
}

export function describeEngine(
  powertrain: Vehicle['powertrain'],
  values: ElementValues,
): EngineFigures & Pick<Vehicle, 'engine'> {
  const liters = getDisplacementLiters(values);
  const horsepower = getNumber(values, 'horsepower');
  const turbo = getText(values, 'turbo');
  const figures = {
    // Rounding to a cubic centimeter removes the false precision of a unit conversion.
    displacementLiters: liters && Math.round(liters * 1000) / 1000,
    cylinderCount: getNumber(values, 'cylinderCount'),
    horsepower: horsepower && Math.round(horsepower),
    isTurbocharged: turbo === null ? null : turbo === 'Yes',
    batteryKwh: getNumber(values, 'batteryKwh'),
  };
  const engine =
    powertrain === 'electric' || powertrain === 'fuelCell'
      ? capitalizeWord(getText(values, 'evDriveUnit') ?? 'Electric')
      : formatCombustionEngine(figures, getText(values, 'engineConfiguration'));
  return { engine, ...figures };
}
