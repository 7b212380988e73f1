export type DrivenWheelCount = 2 | 4;

const FOUR_WHEELS = /\b(E?AWD|ADW|4 WD|4 X 4|4 MATIC|4 M|4 MOTION|XDRIVE|XI|QUATTRO|ALL 4)\b/;
const TWO_WHEELS = /\b(FWD|RWD|2 WD|4 X 2|SDRIVE|FRONTTRAK)\b/;

/** Returns null if the normalized `text` names both kinds of drivetrain, or neither. */
export function parseDrivenWheelCount(text: string): DrivenWheelCount | null {
  const hasFourWheels = FOUR_WHEELS.test(text);
  if (hasFourWheels === TWO_WHEELS.test(text)) return null;
  return hasFourWheels ? 4 : 2;
}
