/**
 * A rewrite of a normalized name. A `:` in the result ends the model and starts its qualifiers, for
 * names whose model is not simply one of vPIC's.
 */
type Alias = [pattern: RegExp, replacement: string];

const GENERAL_MOTORS_TRUCKS: Alias[] = [
  [/^(BLAZER|EQUINOX|SILVERADO|SIERRA) EV\b/, '$1 EV:'],
  [/\b[CK] 1[05]\b/, '1500'],
  [/\b15 \/ 25\b/, '1500 / 2500'],
  [/^(SILVERADO|SIERRA|SUBURBAN) (HD|LD|LTD|LIMITED)\b/, '$1: $2'],
  [/^(?:GMT 400|C \/ K|C K|CK)\b/, 'CK:'],
  [/^[CK] ([123]500)\b/, 'CK: $1'],
  [/^([123]500)( HD| PICKUP.*)?$/, 'TRUCK: $1'],
  [/^[CK] ([23])0\b/, 'CK: $1500'],
  [/^G (VAN|SERIES|[123]0)\b/, 'G SERIES:'],
];

/** Applied in order, to vPIC's names and to the other sources' names alike. */
export const MODEL_ALIASES: Partial<Record<string, Alias[]>> = {
  ALFAROMEO: [[/^GIULIA 952/, 'GIULIA']],
  ASTONMARTIN: [[/^(V \d+) (VANTAGE|VANQUISH)/, '$2 $1']],
  AUDI: [
    [/^(S?Q [46])\b(.*) E TRON/, '$1$2'],
    [/^(S?Q 8|[AS] 6)\b(.*) E TRON/, '$1 E TRON:$2'],
    [/^A 3\b(.*) E TRON/, 'A 3$1 PHEV'],
    [/^(A 7|A 8|Q 5)( L)?(?: TFSI)? E\b/, '$1:$2 PHEV'],
    [/^A 8 (L|LWB)\b/, 'A 8: L'],
    [/^E TRON S SPORTBACK/, 'E TRON SPORTBACK S'],
    [/^RS 6 AVANT/, 'RS 6'],
  ],
  BMW: [
    [/^(?:ALPINA )?B ([678])\b(?: ALPINA)?/, 'ALPINA B $1:'],
    [/^(ALPINA )?XB 7/, 'X 7 ALPINA'],
    [/^M 3 CI\b/, 'M 3'],
    [/^(1 SERIES M|M 1)\b/, '1 M'],
    [/^ACTIVE ?HYBRID X 6/, 'X 6 HYBRID'],
    [/^ACTIVE ?HYBRID ([35])(35 I)?\b/, '$1 SERIES: $135 HYBRID'],
    [/^ACTIVE ?HYBRID 7\d*/, '7 SERIES: HYBRID'],
    [/^(330|530|550|740|745|750) L?E\b/, '$1 PHEV'],
    [/^(\d{3}) [LTX]?D\b/, '$1 DIESEL'],
    [/^(M )?([1-8])(\d\d)\b/, '$2 SERIES: $2$3'],
    [/^([1-8] SERIES)(?!:)/, '$1:'],
    [/\bGRAN TURISMO\b/, 'GT'],
  ],
  CHEVROLET: [
    ...GENERAL_MOTORS_TRUCKS,
    [/^CHEVEROLET /, ''],
    [
      /^(ASTRO) VAN|^(CAPTIVA) SPORT|^(S 10) PICKUP|^(BOLT) EV\b|^(CAPRICE) POLICE VEHICLE/,
      '$1$2$3$4$5',
    ],
    [/^CLASSIC/, 'MALIBU CLASSIC'],
    [/^(?:VAN|G) (?=[1-4]500)/, 'EXPRESS '],
  ],
  CHRYSLER: [
    [/^300 C\b/, '300: C'],
    [/^SRT 8/, '300 SRT 8'],
  ],
  DODGE: [
    [/^(?:RAM )?(C \/ V|CARGO VAN|CARGO$)/, 'CARGO VAN:'],
    [/^(?:RAM )?PROMASTER(?! CITY)/, 'PROMASTER:'],
    [/^RAM (\d+ )?(VAN|WAGON)\b/, 'RAM VAN: $1'],
    [/^B ([123]500)\b/, 'RAM VAN: $1'],
    [/^RAM CHASSIS CAB/, 'RAM: CAB CHASSIS'],
    [/^(?:RAM )?([1-5]500)\b/, 'RAM: $1'],
    [/^CHARGER (EV|2 DR DAYTONA|DAYTONA)\b/, 'CHARGER EV'],
    [/^HORNET R \/ T/, 'HORNET PHEV'],
  ],
  FERRARI: [[/^(?:F )?(\d{3})\b/, '$1:']],
  FIAT: [
    [/^500 E\b/, '500: EV'],
    [/^ABARTH/, '500 ABARTH'],
  ],
  FORD: [
    [/^SHELBY (.*) MUSTANG/, 'MUSTANG $1'],
    [/^ECONOLINE (\d+)/, 'E $1'],
    [/^(ECONOLINE|CLUB WAGON|E SERIES)\b/, 'E SERIES:'],
    [/^F SERIES\b/, 'F SERIES:'],
    [/^E TRANSIT/, 'TRANSIT EV'],
    [/^F 150 LIGHTNING( PICKUP)?$/, '$& EV'],
    [/^SUPERCREW/, 'F 150 SUPERCREW'],
    [/^CVPI/, 'CROWN VICTORIA POLICE'],
    [/^POLICE INTERCEPTOR SEDAN/, 'TAURUS POLICE'],
    [/^POLICE INTERCEPTOR UTILITY?/, 'EXPLORER POLICE'],
    [/^F 53\b/, 'MOTORHOME CHASSIS'],
    [/^F 59\b/, 'COMMERCIAL CHASSIS'],
    [/^NAVIGATOR (EL|EXTENDED)/, 'NAVIGATOR L'],
    [/^LCF/, 'LOW CAB FORWARD'],
  ],
  GMC: [
    ...GENERAL_MOTORS_TRUCKS,
    [/^(SANANA|SAVANNAH?|G(?= [1-4]500))\b/, 'SAVANA'],
    [/^YUKON (.+) XL\b/, 'YUKON XL $1'],
  ],
  HONDA: [
    [/^CIVIC (.+) (TYPE R|SI)\b/, 'CIVIC $2 $1'],
    [/^ACCORD CROSSTOUR/, 'CROSSTOUR'],
  ],
  HYUNDAI: [
    [/^GENESIS (?=GV? \d0)/, ''],
    [/^ELECTRIFIED (GV? \d+)/, '$1 EV'],
    [/\bN LINE\b/, 'NLINE'],
  ],
  INFINITI: [
    // vPIC decodes the 2013 EX37 as an EX35.
    [/^EX 3[57]\b/, 'EX'],
    [/^(EX|FX|JX|M|G|I)\b/, '$1:'],
    [/^Q 70 L\b/, 'Q 70: L'],
  ],
  JAGUAR: [
    [/^(XJ|XK)(R|L)?\b(?! S\b)/, '$1: $2'],
    [/^(VANDEN PLAS|VDP|SUPER V 8)/, 'XJ: $1'],
  ],
  KIA: [[/^LD /, '']],
  LANDROVER: [[/^EVOQUE/, 'RANGE ROVER EVOQUE']],
  MAZDA: [
    [/^(?:MAZDA)?SPEED ([36])/, '$1 MAZDASPEED'],
    [/^MIATA/, 'MX 5'],
    [/^B \d{4}\b/, 'B SERIES'],
  ],
  MERCEDESBENZ: [
    [/^(\d{4}) SPRINTER/, 'SPRINTER $1'],
    [/ VS 30\b| CLASS\b/, ''],
    [/^(AMG|MAYBACH) ([A-Z].*)/, '$2 $1'],
    [/^(EQ[ES])\b(.*) SUV\b/, '$1 SUV:$2'],
    [/^M\b/, 'ML'],
    [/^([CES]|GL[CE]) (\d+)( S)? E\b/, '$1 $2$3 PHEV'],
    [/^([ABCEGRS]|CL[AEKS]?|GL[ABCEKS]?|SL[CKRS]?|EQ[BCES]|ML|GT)\b(?! SUV:)/, '$1:'],
  ],
  MINI: [
    [/JOHN COOPER WORKS/, 'JCW'],
    [/^(.*)\b(CLUBMAN|COUNTRYMAN|PACEMAN)\b/, '$2: $1'],
    [/^(COOPER|HARDTOP|JCW|CONVERTIBLE)\b/, 'COOPER: $1'],
  ],
  NISSAN: [[/^(ARIYA|KICKS) (HATCHBACK|MPV)/, '$1']],
  PORSCHE: [
    [/^(982|992( 2)?|[EGHJ] \d( \d)?) /, ''],
    [/^718 (?=SPYDER)/, 'BOXSTER: '],
    [/^718 (?=GT 4)/, 'CAYMAN '],
    [/^718 /, ''],
    [/^(?=CARRERA [24]|TARGA|TURBO|GT [23]|991)/, '911 '],
  ],
  SMART: [
    [/^(?:EQ )?(?:FORTWO|SMART)?/, 'FORTWO: '],
    [/\b(ED|ELECTR)\b/, 'EV'],
  ],
  SUBARU: [
    [/^(XV|B 9) /, ''],
    [/ \/ OUTBACK (SPORT|SPT)\b/, ''],
    [/^OUTBACK SPORT\b/, 'IMPREZA'],
    [/^(IMPREZA WRX|(?=STI\b))/, 'WRX '],
  ],
  TOYOTA: [
    [/^(?:COROLLA (MATRIX)|CAMRY (SOLARA)|GR (SUPRA)|YARIS (IA)|COROLLA (IM))\b/, '$1$2$3$4$5'],
    [/^(PRIUS|RAV 4) (PRIME PHEV|PHEV|PLUG IN HYBRID|PLUG IN)/, '$1 PRIME'],
  ],
  VOLKSWAGEN: [
    [/^(GTI|ALLTRACK)\b/, 'GOLF $1'],
    [/^GLI\b/, 'JETTA GLI'],
    [/^JETTA (WAGON|SPORTWAGON)/, 'JETTA SPORTWAGEN'],
    [/^TIGUAN LTD/, 'TIGUAN LIMITED'],
  ],
  VOLVO: [
    [/\b(CROSS COUNTRY|CCMHEV)\b/, 'CC'],
    [/^V 70 XC\b/, 'XC 70 / V 70'],
  ],
};
