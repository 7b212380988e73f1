import { preferItems } from '../collections.ts';
import type { ModelName } from './createNameParser.ts';
import type { VehicleIdentity } from './identifyVehicle.ts';
import { containsPhrase } from './normalizeText.ts';

/** Words for the drivetrain, body, fuel and payload, which are compared by other rules. */
const NON_TRIM_WORDS =
  /\b([AFR]WD|[24] WD|4 X [24]|4 MATIC( PLUS)?|4 MOTION|[SX]DRIVE|QUATTRO|ALL 4|[2-5] (DR|DOOR)|SEDAN|COUPE|CONVERTIBLE|CABRIOLET|ROADSTER|HARDTOP|HATCHBACK|WAGON|PICKUP|(CREW|QUAD|REGULAR|EXTENDED|KING) CAB|FFV|GAS|PLUG IN|HYBRID|[MP]?HEV|[1-6]500)\b/g;

/** Versions that a VIN identifies, so that a vehicle without the word is not one of them. */
const SPECIAL_VERSION =
  /\b(SRT|TRACKHAWK|TRX|RHO|RAPTOR|GT 350|GT 500|RS|ST|SS|Z 06|ZR [12]|ZL 1|E RAY|NISMO|ABARTH|JCW|MAYBACH|ALPINA|WILDERNESS|TYPE S|POLICE|PURSUIT|SPECIAL SERVICE|TAXI|LIMO|HEARSE|LIVERY|CHASSIS|RHD|CNG|CLASSIC|WK|EXT)\b|^DRIVER$|^[MV]\b(?! \d\b(?! WD))/;

/** Returns the word count of the longest alternative in `qualifier` that `trim` contains in full. */
function countMatchedWords(qualifier: string, trim: string): number {
  const wordCounts = qualifier
    .replace(NON_TRIM_WORDS, '')
    .split('/')
    .map(alternative => alternative.split(' ').filter(Boolean))
    .map(words => (words.every(word => containsPhrase(trim, word)) ? words.length : 0));
  return Math.max(...wordCounts);
}

/** Keeps the rows whose names state the vehicle's trim. Without such evidence, ordinary trims all stay. */
export function narrowByTrim<Row extends { name: ModelName }>(
  rows: Row[],
  { trim, isTrimList }: VehicleIdentity,
): Row[] {
  const candidates = preferItems(rows, ({ name }) => {
    const version = SPECIAL_VERSION.exec(name.qualifier)?.[0];
    return !version || containsPhrase(trim, version);
  });
  if (isTrimList) return candidates;
  const wordCounts = candidates.map(({ name }) => countMatchedWords(name.qualifier, trim));
  const maxWordCount = Math.max(...wordCounts);
  return candidates.filter((_row, index) => wordCounts[index] === maxWordCount);
}
