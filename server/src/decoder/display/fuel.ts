import type { Vehicle } from '../vehicleSchema.ts';
import { type ElementValues, getText } from '../vpic/elements.ts';
import type { VpicNames } from './modelNames.ts';
import { matchText, type TextRules } from './textRules.ts';

type Powertrain = NonNullable<Vehicle['powertrain']>;

/** A mild hybrid is left to its fuel, unless its maker names it a hybrid. */
const ELECTRIFICATION_RULES: TextRules<Powertrain> = [
  [/^PHEV/, 'plugInHybrid'],
  [/^BEV/, 'electric'],
  [/^FCEV/, 'fuelCell'],
  [/^(Strong )?HEV/, 'hybrid'],
];

const NAME_RULES: TextRules<Powertrain> = [
  [/\b(PHEV|Plug-in|Energi|4xe)\b/i, 'plugInHybrid'],
  [/\bHybrid\b/i, 'hybrid'],
];

/** Matched against `<primary fuel>|<secondary fuel>`. */
const FUEL_POWERTRAIN_RULES: TextRules<Powertrain> = [
  [/Fuel Cell|Hydrogen/i, 'fuelCell'],
  [/^Electric\|(Electric)?$/i, 'electric'],
  [/^Electric\|/i, 'plugInHybrid'],
  [/\|Electric/i, 'hybrid'],
  [/^Diesel/i, 'diesel'],
  [/Gasoline|Flexible|E85/i, 'gasoline'],
  [/\w/, 'other'],
];

const FUEL_NAME_RULES: TextRules<string> = [
  [/Flexible|E85/i, 'Flex fuel (E85)'],
  [/Gasoline/i, 'Gasoline'],
  [/Diesel/i, 'Diesel'],
  [/Natural Gas/i, 'Natural gas'],
  [/Petroleum/i, 'Propane'],
  [/Methanol/i, 'Methanol'],
  [/Ethanol/i, 'Ethanol'],
];

const ELECTRIFIED_FUEL_NAMES: Partial<Record<Powertrain, string>> = {
  hybrid: 'Gasoline hybrid',
  plugInHybrid: 'Gasoline and electricity',
  electric: 'Electricity',
  fuelCell: 'Hydrogen',
};

export function describeFuel(
  names: VpicNames,
  values: ElementValues,
): Pick<Vehicle, 'powertrain' | 'fuelType'> {
  const level = getText(values, 'electrificationLevel');
  const secondaryFuel = level?.startsWith('Mild') ? null : getText(values, 'secondaryFuel');
  const fuels = [getText(values, 'primaryFuel'), secondaryFuel].join('|');
  // A list such as "Base/Hybrid" does not say which of its items this vehicle is.
  const definiteNames = [names.model, names.trim, names.series].filter(
    name => name && !/[,/]/.test(name),
  );

  const powertrain =
    matchText(level, ELECTRIFICATION_RULES) ??
    matchText(definiteNames.join(' '), NAME_RULES) ??
    matchText(fuels, FUEL_POWERTRAIN_RULES);
  return {
    powertrain,
    fuelType:
      (powertrain && ELECTRIFIED_FUEL_NAMES[powertrain]) ?? matchText(fuels, FUEL_NAME_RULES),
  };
}
