/**
 * Vehicles whose model vPIC states partly in another field. Each pattern is matched against
 * `<make group>:<model>:<series and trim>:<powertrain>`, and the result is the model's name.
 */
export const MODEL_CORRECTIONS: [pattern: RegExp, model: string][] = [
  [/^(?:CHEVROLET|GMC):(BLAZER|EQUINOX|SILVERADO|SIERRA):.*:electric/, '$1 EV'],
  [/^AUDI:(S?Q 8|[AS] 6):.*:electric/, '$1 E-TRON'],
  [/^CADILLAC:ESCALADE:.*\bESV\b.*/, 'ESCALADE ESV'],
  [/^GMC:YUKON:.*\bXL\b.*/, 'YUKON XL'],
  [/^HONDA:CIVIC:(SI|TYPE R)\b.*/, 'CIVIC $1'],
  [/^SUBARU:IMPREZA:.*\b(WRX|STI)\b.*/, 'WRX'],
  [/^TOYOTA:PRIUS:(ZVW 35 L:.*|.*:plugInHybrid)/, 'PRIUS PRIME/PRIUS'],
  [/^TOYOTA:RAV 4:.*:plugInHybrid/, 'RAV4 PRIME'],
  [/^VOLKSWAGEN:GOLF:(GTI|R)\b.*/, 'GOLF $1'],
  [/^VOLKSWAGEN:JETTA:.*\bGLI\b.*/, 'JETTA/JETTA GLI'],
];

interface ParentRule {
  /** Matched against `<make group>:<model key>`. */
  pattern: RegExp;
  parentKey: string;
  /** The last model year in which the sources use the parent's name for this model. */
  lastYear?: number;
}

/** Models that the sources also file under a broader name, such as Civic for a Civic Si. */
export const PARENT_RULES: ParentRule[] = [
  { pattern: /^AUDI:(A[46])ALLROAD$/, parentKey: 'ALLROAD' },
  { pattern: /^AUDI:TT(S|RS)$/, parentKey: 'TT' },
  { pattern: /^BUICK:REGALTOURX$/, parentKey: 'REGAL' },
  { pattern: /^CHEVROLET:(CRUZE|IMPALA|MALIBU|TRAVERSE)(LIMITED|CLASSIC)$/, parentKey: '$1' },
  { pattern: /^(CHEVROLET|GMC):(SILVERADO|SIERRA|CK)$/, parentKey: 'FULLSIZEPICKUP' },
  { pattern: /^FORD:E[1-5]50$/, parentKey: 'ESERIES' },
  { pattern: /^FORD:F[1-7]50$/, parentKey: 'FSERIES' },
  {
    pattern: /^FORD:(EXPEDITION|EXPLORER|F150|MUSTANG)(EL|MAX|SPORT|HERITAGE|GTD)$/,
    parentKey: '$1',
  },
  { pattern: /^GMC:HUMMEREV(PICKUP|SUV)$/, parentKey: 'HUMMEREV' },
  { pattern: /^HONDA:CIVIC(SI|TYPER)$/, parentKey: 'CIVIC' },
  { pattern: /^HYUNDAI:SANTAFE(SPORT|XL)$/, parentKey: 'SANTAFE' },
  { pattern: /^INFINITI:QX(4|56)$/, parentKey: 'QX' },
  { pattern: /^JEEP:(GRANDCHEROKEE|GRANDWAGONEER|WAGONEER|WRANGLER)(L|JK)$/, parentKey: '$1' },
  { pattern: /^KIA:FORTEKOUP$/, parentKey: 'FORTE' },
  { pattern: /^LINCOLN:NAVIGATORL$/, parentKey: 'NAVIGATOR' },
  { pattern: /^MITSUBISHI:(LANCER|MIRAGE)(SPORTBACK|G4)$/, parentKey: '$1' },
  { pattern: /^NISSAN:(VERSA|KICKS)(NOTE|PLAY)$/, parentKey: '$1' },
  { pattern: /^SUBARU:WRX$/, parentKey: 'IMPREZA', lastYear: 2014 },
  {
    pattern: /^VOLKSWAGEN:(GOLF|JETTA|TIGUAN)(GLI|SPORTWAGEN|ALLTRACK|LIMITED|III)$/,
    parentKey: '$1',
  },
  { pattern: /^VOLVO:(\w+)CC$/, parentKey: '$1' },
];
