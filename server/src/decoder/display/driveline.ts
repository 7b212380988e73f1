import type { Vehicle } from '../vehicleSchema.ts';
import { type ElementValues, getNumber, getText } from '../vpic/elements.ts';
import { matchText, type TextRules } from './textRules.ts';
import { capitalizeWord } from './titleCase.ts';

/** The drive type "2WD/4WD" matches no rule, because it leaves the drivetrain open. */
const DRIVETRAIN_RULES: TextRules<Vehicle['drivetrain']> = [
  [/^FWD/, 'FWD'],
  [/^RWD/, 'RWD'],
  [/^AWD/, 'AWD'],
  [/^4WD/, '4WD'],
  [/^4x2/, '2WD'],
];

const GEARLESS_TRANSMISSION_RULES: TextRules<string> = [
  [/e-CVT/i, 'Electronic CVT'],
  [/CVT/, 'CVT'],
  [/^Direct/i, 'Direct drive'],
];

const GEARED_TRANSMISSION_RULES: TextRules<string> = [
  [/^Automated Manual/i, 'automated manual'],
  [/^Dual-clutch/i, 'dual-clutch automatic'],
  [/^Automatic/i, 'automatic'],
  [/^Manual/i, 'manual'],
];

function formatGearedTransmission(style: string | null, speedCount: number | null): string | null {
  const speeds = speedCount && `${speedCount === 1 ? 'single' : speedCount}-speed`;
  const parts = [speeds, matchText(style, GEARED_TRANSMISSION_RULES)].filter(Boolean);
  return capitalizeWord(parts.join(' ')) || null;
}

export function describeDriveline(
  values: ElementValues,
): Pick<Vehicle, 'transmission' | 'drivetrain'> {
  const style = getText(values, 'transmissionStyle');
  return {
    transmission:
      matchText(style, GEARLESS_TRANSMISSION_RULES) ??
      formatGearedTransmission(style, getNumber(values, 'transmissionSpeeds')),
    drivetrain: matchText(getText(values, 'driveType'), DRIVETRAIN_RULES),
  };
}
