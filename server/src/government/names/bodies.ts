import { matchText, type TextRules } from '../../decoder/display/textRules.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { preferItems } from '../collections.ts';
import { normalizeText } from './normalizeText.ts';

export type Body =
  | 'convertible'
  | 'wagon'
  | 'hatchback'
  | 'fourDoor'
  | 'twoDoor'
  | 'cargoVan'
  | 'megaCab'
  | 'crewCab'
  | 'extendedCab'
  | 'regularCab';

const BODY_RULES: TextRules<Body> = [
  [/\b(CONVERTIBLE|CABRIOLET|CABRIO|CROSSCABRIOLET|ROADSTER|SPYDER|500 C)\b/, 'convertible'],
  [/\bMEGA CAB\b/, 'megaCab'],
  [/\b(EXTENDED CAB|SUPER ?CAB|1500 QUAD)\b/, 'extendedCab'],
  [/\b(CREW CAB|SUPER ?CREW)\b/, 'crewCab'],
  [/\bREGULAR CAB\b/, 'regularCab'],
  [/\b(WAGON|AVANT|SPORT ?BRAKE|SPORTCOMBI|PASSENGER|1[25] PASS)\b/, 'wagon'],
  [/\bVAN\b/, 'cargoVan'],
  [/\b(HATCHBACK|HATCH|LIFTBACK|[35] (DR|DOOR))\b/, 'hatchback'],
  [/\b(SEDAN|GRAN COUPE|UNLIMITED|4 (DR|DOOR))\b/, 'fourDoor'],
  [/\b(COUPE|2 (DR|DOOR))\b/, 'twoDoor'],
];

export function parseBody(text: string): Body | null {
  return matchText(text, BODY_RULES);
}

/** Returns the bodies under which a source can list `vehicle`, the most exact first. */
function listBodies({ bodyType, bodyStyle, doorCount }: Vehicle): (Body | null)[] {
  const doorBody = doorCount === null ? null : doorCount > 3 ? 'fourDoor' : 'twoDoor';
  switch (bodyType) {
    case 'convertible':
      return ['convertible'];
    case 'wagon':
      return ['wagon', 'hatchback'];
    case 'hatchback':
      return ['hatchback', 'wagon', doorBody];
    case 'sedan':
      return [doorBody ?? 'fourDoor'];
    case 'coupe':
      return [doorBody ?? 'twoDoor'];
    case 'suv':
      return [doorBody];
    case 'van':
      return bodyStyle === 'Cargo van' ? ['cargoVan'] : [];
    case 'pickup':
      return [parseBody(normalizeText(bodyStyle ?? ''))];
    default:
      return [];
  }
}

/** Keeps the rows that name the body of `vehicle`, or else those that name no body. */
export function narrowByBody<Row>(
  rows: Row[],
  vehicle: Vehicle,
  getBody: (row: Row) => Body | null,
): Row[] {
  const bodies = listBodies(vehicle).filter(body => body !== null);
  if (bodies.length === 0) return rows;
  if (vehicle.bodyType === 'sedan' || vehicle.bodyType === 'coupe') {
    // These are what a name without a body usually means: "911 GT2" beside "911 Carrera Coupe".
    return preferItems(rows, row => [...bodies, null].includes(getBody(row)));
  }
  return preferItems(rows, ...[...bodies, null].map(body => (row: Row) => getBody(row) === body));
}
