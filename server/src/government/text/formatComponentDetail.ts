import { toSentenceCase } from './sentenceCase.ts';

/** Applied in order to the whole colon-separated path. */
const PATH_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/\s*:\s*/g, ':'],
  // Abbreviations and filing terms.
  [/ ?\([^)]*\)|-INACTIVE|\/OTHER\b| ASSEMBLY\b|CRITICAL /g, ''],
  // Levels that only group the part below them.
  [
    /:(OTHER|APPLIANCE|BODY|DELIVERY|DRIVELINE|ELECTRICAL|ENGINE|FOUNDATION COMPONENTS|GASOLINE|INTERNAL|LINKAGES|PROPULSION SYSTEM|SENSING SYSTEM|STORAGE|WARNINGS)(?=:)/g,
    '',
  ],
  [/:(ENGINE|GASOLINE|DIESEL|DELIVERY|STORAGE|PROPULSION SYSTEM)$/, ''],
  // Synonyms and inverted or misspelled names.
  [/\/(BCM|DEVICES|GENERATOR|HANDLE BAR|MODULE|PANEL|PIPING|REGULATOR|SPIRAL CASSETTE)\b/g, ''],
  [/(DOOR|LIGHT)S:/, '$1:'],
  [/12V\/24V\/48V/, 'LOW-VOLTAGE'],
  [/AUXILLARY/, 'AUXILIARY'],
  [/GLASS, SIDE\/REAR/, 'SIDE OR REAR GLASS'],
  [/HARD PARTS INTERNAL\/MECHANICAL/, 'INTERNAL PARTS'],
  [/OWNERS\/SERVICE/, "OWNER'S"],
  [/RADIO\/TAPE.*/, 'AUDIO SYSTEM'],
  [/SEAT HEATER/, 'HEATER'],
  [/ANTILOCK\/[^:]*/, 'ANTILOCK SYSTEM'],
  [/CONTROL ARM:(LOWER|UPPER) ARM/, '$1 CONTROL ARM'],
  [/:SENSOR:(.*)/, ':$1 SENSOR'],
  // A position names no part without its system.
  [/^AIR BAGS:FRONTAL:(DRIVER|PASSENGER) SIDE/, ':$1 AIR BAG'],
  [/^AIR BAGS:SIDE\/WINDOW:CURTAIN/, ':CURTAIN AIR BAG'],
  [
    /^(AIR BAG|SEAT BELT|SEAT|SUSPENSION)S?:(FRONTAL|FRONT|REAR|MID\/REAR|SIDE)(\/WINDOW)?(?=:|$)/,
    ':$2 $1',
  ],
];

/**
 * Returns the part that `componentPath` names within its system, or null if it names none.
 * "SEAT BELTS:FRONT:ANCHORAGE" becomes "Front seat belt anchorage".
 */
export function formatComponentDetail(componentPath: string): string | null {
  const path = PATH_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    componentPath,
  );
  const levels = path.split(':').slice(1);
  const distinctLevels = levels.filter((level, index) => !levels[index + 1]?.includes(level));
  return toSentenceCase(distinctLevels.join(' ')) || null;
}
