import { removeParentheticals } from './titleCase.ts';

const NOISE_PATTERNS = [
  // Equipment and footnotes after a name: "Limited+M/R+NAVI", "SEL w/ Convenience", "Tech*2".
  /(?:\b2\+2|\+\s*\w|\bw\/|\bwith(?:out)?\b).*?(?=,| \/ |$)|\*\d/gi,
  /\b(?:Package|Pkg|Group|Navi?|(?:Honda )?Sensing|(?:\d or )?\d[- ]?(?:seater(?: plus)?|Pass(?:enger)?|Row|Cyl)|nominal)\b/gi,
  // Product lines and weight ratings.
  /\b(?:(?:\d+|F|E)[- ]Series|Super Duty|Econoline|[1-5]500(?: ?HD)?)\b/gi,
  /\b(?:\d )?(?:\d\/)?\d[- ]ton\b|.*\bpounds|\d+" Wheelbase/gi,
  // Cab and axle descriptions, which other fields carry.
  /\b(?:Style ?side|Flare ?side|Monocoque(?: Chassis)?|(?:Single|Dual) Rear Wheels?|SRW|DRW)\b/gi,
  /\b(?:Super ?(?:Crew|Cab)|(?:Regular|Standard|Double|Crew|Club|Quad|Extended|King) Cab)\b/gi,
  /\b[2-5][- ]?(?:Door|Dr)\b|(?<![\w-])(?:e-?)?(?:[FRA24]WD|4x[24])\b/gi,
  // Makers' internal grade levels.
  /\b(?:(?:High|Middle|Mid|Low|Core|Entry|Top|Up)[- ]*)*(?:grade|level(?! [\dI]))\b/gi,
  /\b(?:Middle(?:-(?:low|high))?|Lev ?\d|All (?:Models|Trims)|(?:Feature )?Spec(?:ification)? \d|\w+ Project)\b/gi,
];

const TOYOTA_CHASSIS_CODE =
  /\b(?:[A-Z]{2,4}\d{2,3}L)+\b|\b[A-Z]{3,4}\d{2,3}(?=\/[A-Z]{3,4}\d)|\b\d\dL\b/g;
const KOREAN_GRADE_CODE = /\b(?:JSL|TAX|HGS|F\/L|A\/?T|Full Option)\b/g;
const GENERAL_MOTORS_BODY_CODE = /\b(?:APV|All Purpose Vehicle|SRV(?: Vehicle)?|XL ?\/ ?XUV)\b/g;
const SPRINTER_BODY_CODE = /\b(?:[CP][23]500|[23]500[CW]|907)\b/g;

/** Chassis codes, sales codes and the names of a trim outside the US, by make. */
const MAKE_NOISE_PATTERNS: Record<string, RegExp[]> = {
  ACURA: [/^2[04]\b/g],
  'ASTON MARTIN': [/\b(?:AMV?|VH)\d+\b/g],
  BMW: [/\b(?:SA|NA|HP|E30)\b/g],
  BUICK: [GENERAL_MOTORS_BODY_CODE],
  CHEVROLET: [GENERAL_MOTORS_BODY_CODE],
  DODGE: [SPRINTER_BODY_CODE, /\bD[A-Z\d]\d\b/g],
  FERRARI: [/\bF\d+ [A-Z]{3}$/g],
  FREIGHTLINER: [SPRINTER_BODY_CODE],
  HYUNDAI: [KOREAN_GRADE_CODE, /\b(?:BH|CMA|EN|EP|GI|GK|HD|JM|MC|NFA|SM|TG|XD)\b/g],
  JEEP: [/"?\b(?:TJ|Longitude|North(?! Edition)|Open Body)\b"?/g],
  KIA: [KOREAN_GRADE_CODE, /\b(?:GLS?|BL|GH|JB|KH|KM|LD|MG|MS|QL|UN|VQ)\b/g],
  LEXUS: [TOYOTA_CHASSIS_CODE],
  LOTUS: [/^1\d\d$/g],
  MASERATI: [/\bM\d{3}\b/g],
  MAZDA: [/\/ ?G[STX]\b/g],
  'MERCEDES-BENZ': [SPRINTER_BODY_CODE, / (?:129|140|202|210)$/g],
  PORSCHE: [/\bType (?:9\w\w|[A-Z]\d\w?)\b|\b95B\b/g],
  RAM: [/^VF$/g],
  'ROLLS-ROYCE': [/\bRR\d*\b/g],
  'SPRINTER (DODGE OR FREIGHTLINER)': [SPRINTER_BODY_CODE],
  SUBARU: [/\bOBK\b/g],
  TOYOTA: [TOYOTA_CHASSIS_CODE, /\b(?:GSL25|7[05]|US Source)\b/g],
  VOLVO: [/\bSV\w\d\b|\bS?ULEV[\d+]?/g],
};

/** These makes file a platform code such as WK or DT under series. */
const PLATFORM_CODE_MAKES = new Set([
  'ALFA ROMEO',
  'CHRYSLER',
  'DODGE',
  'FIAT',
  'JEEP',
  'PLYMOUTH',
  'RAM',
]);
const PLATFORM_CODE = /^(?!SE|ES|GT)[A-Z][A-Z\d](?:\d\d)?\b/;

export function removePlatformCode(make: string, series: string): string {
  return PLATFORM_CODE_MAKES.has(make) ? series.replace(PLATFORM_CODE, '') : series;
}

/** Removes the text that vPIC files under trim or series but that no badge carries. */
export function removeTrimNoise(make: string, text: string): string {
  return [...NOISE_PATTERNS, ...(MAKE_NOISE_PATTERNS[make] ?? [])].reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ' '),
    removeParentheticals(text),
  );
}
