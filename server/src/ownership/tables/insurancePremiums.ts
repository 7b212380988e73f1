import type { StateCode } from '../states.ts';

export type Premiums = [liability: number, collision: number, comprehensive: number];

/** BLS motor vehicle insurance index (CUUR0000SETE): August 2026 over 2023. */
export const PREMIUM_INFLATION_FACTOR = 1.185;

export const PREMIUMS_SOURCE = {
  source: 'Regulator data plus inflation',
  asOf: '2026-08',
};

/** NAIC average premiums for private passenger vehicles in 2023, in dollars a year. */
export const STATE_PREMIUMS: Record<StateCode, Premiums> = {
  AL: [576, 452, 241],
  AK: [624, 458, 180],
  AZ: [793, 436, 275],
  AR: [538, 466, 292],
  CA: [661, 607, 150],
  CO: [782, 427, 447],
  CT: [854, 478, 177],
  DE: [962, 423, 184],
  DC: [891, 664, 264],
  FL: [1295, 469, 230],
  GA: [1046, 473, 227],
  HI: [464, 417, 117],
  ID: [482, 324, 175],
  IL: [598, 440, 219],
  IN: [485, 357, 189],
  IA: [387, 313, 311],
  KS: [483, 349, 349],
  KY: [633, 358, 218],
  LA: [1055, 581, 346],
  ME: [425, 336, 165],
  MD: [869, 513, 220],
  MA: [710, 520, 183],
  MI: [766, 570, 237],
  MN: [542, 360, 321],
  MS: [637, 444, 314],
  MO: [614, 400, 308],
  MT: [472, 346, 365],
  NE: [484, 357, 344],
  NV: [1040, 424, 136],
  NH: [482, 391, 158],
  NJ: [1032, 491, 170],
  NM: [624, 418, 259],
  NY: [1116, 541, 239],
  NC: [448, 441, 208],
  ND: [332, 320, 309],
  OH: [485, 363, 189],
  OK: [566, 420, 338],
  OR: [751, 352, 165],
  PA: [567, 465, 241],
  RI: [984, 540, 186],
  SC: [879, 386, 251],
  SD: [378, 307, 473],
  TN: [542, 441, 229],
  TX: [798, 529, 400],
  UT: [746, 378, 160],
  VT: [381, 385, 191],
  VA: [627, 407, 204],
  WA: [708, 373, 154],
  WV: [523, 402, 302],
  WI: [447, 315, 239],
  WY: [390, 338, 452],
};
