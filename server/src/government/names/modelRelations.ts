interface ParentRule {
  /** Matched against `<make group>:<model key>`. */
  pattern: RegExp;
  parentKey: string;
  /** The last model year in which the sources use the parent's name for this model. */
  lastYear?: number;
}

/** Models that the sources also file under a broader name, such as Civic for a Civic Si. */
export const PARENT_RULES: ParentRule[] = [
  { pattern: /^AUDI:A[46]ALLROAD$/, parentKey: 'ALLROAD' },
  { pattern: /^AUDI:TT(S|RS)$/, parentKey: 'TT' },
  { pattern: /^BUICK:REGALTOURX$/, parentKey: 'REGAL' },
  { pattern: /^CADILLAC:ESCALADEESV$/, parentKey: 'ESCALADE' },
  { pattern: /^CHEVROLET:(CRUZE|IMPALA|MALIBU|TRAVERSE)(LIMITED|CLASSIC)$/, parentKey: '$1' },
  { pattern: /^(CHEVROLET|GMC):(SILVERADO|SIERRA|CK)$/, parentKey: 'TRUCK', lastYear: 2002 },
  { pattern: /^(CHEVROLET|GMC):(EXPRESS|SAVANA)$/, parentKey: 'TRUCK' },
  { pattern: /^(CHEVROLET|GMC):(EXPRESS|SAVANA|VANDURA|RALLY)$/, parentKey: 'GSERIES' },
  { pattern: /^(CHEVROLET|GMC):(SILVERADO|SIERRA)$/, parentKey: 'CK' },
  { pattern: /^CHEVROLET:CK$/, parentKey: 'SILVERADO', lastYear: 1998 },
  { pattern: /^FORD:E[1-5]50$/, parentKey: 'ESERIES' },
  { pattern: /^FORD:F[1-7]50$/, parentKey: 'FSERIES' },
  {
    pattern: /^FORD:(EXPEDITION|EXPLORER|F150|MUSTANG|NAVIGATOR)(L|EL|MAX|SPORT|HERITAGE|GTD)$/,
    parentKey: '$1',
  },
  { pattern: /^GMC:YUKONXL$/, parentKey: 'YUKON' },
  { pattern: /^HONDA:CIVIC(SI|TYPER)$/, parentKey: 'CIVIC' },
  { pattern: /^HYUNDAI:SANTAFE(SPORT|XL)$/, parentKey: 'SANTAFE' },
  { pattern: /^JEEP:(GRANDCHEROKEE|GRANDWAGONEER|WAGONEER|WRANGLER)(L|JK)$/, parentKey: '$1' },
  { pattern: /^KIA:FORTEKOUP$/, parentKey: 'FORTE' },
  { pattern: /^MITSUBISHI:LANCERSPORTBACK$/, parentKey: 'LANCER' },
  { pattern: /^NISSAN:KICKSPLAY$/, parentKey: 'KICKS' },
  { pattern: /^SATURN:([LS])[CLSW]?\d*$/, parentKey: '$1SERIES' },
  { pattern: /^SUBARU:OUTBACK$/, parentKey: 'LEGACY', lastYear: 2004 },
  { pattern: /^SUBARU:WRX$/, parentKey: 'IMPREZA', lastYear: 2014 },
  { pattern: /^SUZUKI:XL7$/, parentKey: 'GRANDVITARAXL7' },
  { pattern: /^SUZUKI:GRANDVITARAXL7$/, parentKey: 'XL7' },
  { pattern: /^TOYOTA:PRIUSPRIME$/, parentKey: 'PRIUS', lastYear: 2015 },
  { pattern: /^VOLKSWAGEN:GOLFALLTRACK$/, parentKey: 'GOLFSPORTWAGEN' },
  { pattern: /^VOLKSWAGEN:GOLF(III|R)$/, parentKey: 'GOLF', lastYear: 2013 },
  { pattern: /^VOLKSWAGEN:(JETTA|TIGUAN)(GLI|SPORTWAGEN|LIMITED)$/, parentKey: '$1' },
  { pattern: /^VOLVO:(\w+)CC$/, parentKey: '$1' },
];

/** Makes whose recalls name one model for the whole range. */
export const RELATED_KEYS_BY_MAKE: Partial<Record<string, string[]>> = { MINI: ['COOPER'] };

/** Models that only EPA lists under another's name. */
export const EPA_PARENT_KEYS: Partial<Record<string, string>> = { VERSANOTE: 'VERSA' };
