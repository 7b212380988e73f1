/** Acronyms with a vowel. A word without one stays in capitals unless it is listed in `ABBREVIATIONS`. */
const ACRONYMS = `ABS AC ACM ACU ADAS AEB AQ ATF AWD CO2 DOT DOHC EA EBCM ECM ECU EGR EPA EPAS EPS ESC ESP EV EVAP
  EWR FCA GAWR HID HVAC ID II III IR IV LED LLC MIL MY NASA NCAP NHTSA OBD OCS ODI OE OEM ORC PE PSAN PTO RAV SAE
  SUV TIPM TTY USA VIN VOQ VSA SUVs VINs VOQs`;

const ABBREVIATIONS = 'ft km lb lbs mm mph vs www http Mr St';

const PROPER_NOUNS = `January February March April June July August September October November December
  Alabama Alaska Arizona Arkansas California Carolina Colorado Columbia Connecticut Dakota Delaware Florida
  Georgia Guam Hampshire Hawaii Idaho Illinois Indiana Iowa Jersey Kansas Kentucky Louisiana Maine Maryland
  Massachusetts Michigan Minnesota Mississippi Missouri Montana Nebraska Nevada Ohio Oklahoma Oregon
  Pennsylvania Puerto Rico Tennessee Texas Utah Vermont Virginia Washington Wisconsin Wyoming York
  America American Canada Canadian Japan Mexico Spanish English Inc Corp
  Benz Bosch Chrysler DaimlerChrysler Firestone Ford Goodyear Honda Hyundai Mercedes Nissan Takata Toyota Volkswagen`;

export const WORD_SPELLINGS: ReadonlyMap<string, string> = new Map(
  `${ACRONYMS} ${ABBREVIATIONS} ${PROPER_NOUNS}`
    .split(/\s+/)
    .map(word => [word.toUpperCase(), word]),
);

/** Names that consist of common words, so that only the whole phrase is capitalized. */
export const PROPER_PHRASE =
  /\b(general motors|united states|rhode island|new (york|jersey|hampshire|mexico)|(north|south) (america|carolina|dakota)|west virginia|district(?= of columbia)|national highway traffic safety administration|federal motor vehicle safety standards?|office(?= of defects)|defects investigation|no(?=\. ?\d)|may(?=,? \d))\b/gi;

/** Words of model names that are more often common words in a recall's text. */
export const GENERIC_NAME_WORD =
  /^(AND|OF|THE|NEW|ALL|LOW|AIR|BUS|CAB|CAR|VAN|CARGO|CHASSIS|COACH|CONVERTIBLE|COUPE|DIESEL|DUTY|ELECTRIC|FUEL|CELL|HEAVY|HYBRID|IN|MODEL|MOTOR|PICKUP|PLUG|POLICE|REDUNDANT|SEDAN|SERIES|TRAILER|TRUCK|TYPE|UNKNOWN|VEHICLE|WAGON)$/;
