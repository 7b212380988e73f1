import { capitalizeWord, normalizeName } from '../../decoder/display/titleCase.ts';
import type { RatingRow } from './safetyRatingsSource.ts';

const BODY_ABBREVIATIONS: [pattern: RegExp, replacement: string][] = [
  [/pu\/cc/, 'crew cab'],
  [/pu\/ec/, 'extended cab'],
  [/pu\/rc/, 'regular cab'],
  [/^3?c$/, 'convertible'],
  [/(\d) ?hb/, '$1-door hatchback'],
  [/(\d)[ -]?dr/, '$1-door'],
  [/^sw\b/, 'wagon'],
  [/^pv\b/, 'passenger van'],
  [/^cv\b/, 'cargo van'],
  [/^mv\b/, 'minivan'],
  [/w\/sab/, 'with side air bags'],
  [/suv/, 'SUV'],
];

const SHORT_WORD = /\b(ALL|FE|IN|LOW|MED|NEW|NO|RAM)\b/g;

const RELEASE_LABELS: Partial<Record<string, string>> = { 2: 'later release', 3: 'latest release' };

export function expandBodyStyle(bodyStyle: string): string {
  return BODY_ABBREVIATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    bodyStyle.trim().toLowerCase(),
  );
}

/** Returns display text such as "Silverado 1500, crew cab, 4WD". */
export function formatVariantLabel(row: RatingRow): string {
  const details = [
    expandBodyStyle(row.BODY_STYLE),
    row.DRIVE_TRAIN.trim().toUpperCase().replace('4X', '4x'),
    RELEASE_LABELS[row.PRODUCTION_RELEASE] ?? '',
  ];
  return details.reduce(
    (label, detail) =>
      label.toLowerCase().includes(detail.toLowerCase()) ? label : `${label}, ${detail}`,
    normalizeName(row.MODEL).replace(SHORT_WORD, capitalizeWord),
  );
}
