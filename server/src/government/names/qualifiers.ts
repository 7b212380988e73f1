import { matchText, type TextRules } from '../../decoder/display/textRules.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';

// A qualifier is the normalized text that follows the model in a name: "450 H AWD" in "RX 450h AWD".

export type Powertrain = NonNullable<Vehicle['powertrain']>;

const POWERTRAIN_RULES: TextRules<Powertrain> = [
  [/\b(FUEL CELL|FCEV|FCV)\b/, 'fuelCell'],
  [/\b(PLUG IN|PHEV|ENERGI|4 XE|E HYBRID|H PLUS|T 8|REX)\b/, 'plugInHybrid'],
  [/\b(HYBRID|ACTIVEHYBRID|F?HEV|HV|\d{2,3} H)\b/, 'hybrid'],
  [/\b(EV|BEV|ELECTRIC|ELECTRIFIED)\b/, 'electric'],
  [/\b(DIESEL|TDI|BLUETEC|CDI)\b/, 'diesel'],
];

const PAYLOAD_CLASS = /\b[1-6]500\b/g;
const ENGINE_BADGE = /\b\d{2,3}\b|^F$/g;
const MAKES_WITH_ENGINE_BADGES = ['BMW', 'INFINITI', 'LEXUS', 'MERCEDESBENZ'];

export function parsePowertrain(qualifier: string): Powertrain | null {
  return matchText(qualifier, POWERTRAIN_RULES);
}

export function parsePayloadClasses(qualifier: string): string[] {
  const text = qualifier
    .replace('1 / 2 TON', '1500')
    .replace('3 / 4 TON', '2500')
    .replace(/\b1 TON/, '3500')
    .replace(/^HD$/, '2500 3500');
  return text.match(PAYLOAD_CLASS) ?? [];
}

/** Returns the numbers that tell apart the vehicles of one model: Silverado 1500 and 2500, C 300 and C 63. */
export function parseBadges(makeGroup: string, qualifier: string): string[] {
  const engineBadges = MAKES_WITH_ENGINE_BADGES.includes(makeGroup)
    ? qualifier.match(ENGINE_BADGE)
    : null;
  return [...parsePayloadClasses(qualifier), ...(engineBadges ?? [])];
}
