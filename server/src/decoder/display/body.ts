import type { Vehicle } from '../vehicleSchema.ts';
import { type ElementValues, getNumber, getText } from '../vpic/elements.ts';
import { matchText, type TextRules } from './textRules.ts';
import { capitalizeWord } from './titleCase.ts';

type Body = Pick<Vehicle, 'bodyType' | 'bodyStyle'>;

const BODY_RULES: TextRules<Body> = [
  [/^Sedan/i, { bodyType: 'sedan', bodyStyle: 'Sedan' }],
  [/^Sport Utility Vehicle/i, { bodyType: 'suv', bodyStyle: 'SUV' }],
  [/^Crossover/i, { bodyType: 'suv', bodyStyle: 'Crossover SUV' }],
  [/^(Pickup|Sport Utility Truck)/i, { bodyType: 'pickup', bodyStyle: 'Pickup' }],
  [/^Hatchback/i, { bodyType: 'hatchback', bodyStyle: 'Hatchback' }],
  [/^Coupe/i, { bodyType: 'coupe', bodyStyle: 'Coupe' }],
  [/^Convertible/i, { bodyType: 'convertible', bodyStyle: 'Convertible' }],
  [/^Roadster/i, { bodyType: 'convertible', bodyStyle: 'Roadster' }],
  [/^Wagon/i, { bodyType: 'wagon', bodyStyle: 'Wagon' }],
  [/^Minivan/i, { bodyType: 'minivan', bodyStyle: 'Minivan' }],
  [/^Cargo Van/i, { bodyType: 'van', bodyStyle: 'Cargo van' }],
  [/^(Step )?Van/i, { bodyType: 'van', bodyStyle: 'Van' }],
  [/^Limousine/i, { bodyType: 'sedan', bodyStyle: 'Limousine' }],
  [/^Motorcycle/i, { bodyType: 'motorcycle', bodyStyle: 'Motorcycle' }],
  [/^Incomplete$/i, { bodyType: 'other', bodyStyle: 'Chassis for a custom body' }],
];

const PICKUP_STYLE_RULES: TextRules<string> = [
  [/^Crew/i, 'Crew cab pickup'],
  [/Extended/i, 'Extended cab pickup'],
  [/^Regular/i, 'Regular cab pickup'],
  [/^Mega/i, 'Mega cab pickup'],
];

/** "Incomplete - Chassis Cab (Single Cab)" becomes "Chassis cab". */
function formatOtherBodyClass(bodyClass: string): string {
  return capitalizeWord(bodyClass.replace(/^.* - |\s*[([/].*$/g, ''));
}

/** "Class 2E: 6,001 - 7,000 lb (2,722 - 3,175 kg)" becomes "6,001–7,000 lb". */
function formatWeightClass(weightClass: string): string {
  return weightClass.replace(/^Class \w+: | \(.*$/g, '').replace(' - ', '–');
}

export function describeBody(
  values: ElementValues,
): Body & Pick<Vehicle, 'doorCount' | 'seatCount' | 'grossWeightClass'> {
  const bodyClass = getText(values, 'bodyClass');
  const weightClass = getText(values, 'grossWeightClass');
  const body = matchText(bodyClass, BODY_RULES);
  const pickupStyle =
    body?.bodyType === 'pickup' ? matchText(getText(values, 'cabType'), PICKUP_STYLE_RULES) : null;
  return {
    bodyType: body?.bodyType ?? 'other',
    bodyStyle: pickupStyle ?? body?.bodyStyle ?? (bodyClass && formatOtherBodyClass(bodyClass)),
    doorCount: getNumber(values, 'doorCount'),
    seatCount: getNumber(values, 'seatCount'),
    grossWeightClass: weightClass && formatWeightClass(weightClass),
  };
}
