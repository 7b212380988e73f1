import { toNameKey } from './normalizeText.ts';

/** Makes that the sources file each other's models under. The first key names the group. */
const MAKE_GROUPS = [
  ['CHEVROLET', 'GEO'],
  ['DODGE', 'RAM', 'SRT', 'SPRINTERDODGEORFREIGHTLINER'],
  ['FORD', 'LINCOLN', 'MERCURY'],
  ['HYUNDAI', 'GENESIS'],
  ['INEOS', 'INEOSAUTOMOTIVE'],
  ['LUCID', 'LUCIDMOTORS'],
  ['MCLAREN', 'MCLARENAUTOMOTIVE'],
  ['MERCEDESBENZ', 'MERCEDES', 'MERCEDESMAYBACH', 'MAYBACH'],
  ['NISSAN', 'DATSUN'],
  ['TOYOTA', 'SCION', 'GULFTOYOTA'],
];

/** Returns the keys under which the sources can file the models of `make`. */
export function listMakeKeys(make: string): string[] {
  const key = toNameKey(make);
  return MAKE_GROUPS.find(group => group.includes(key)) ?? [key];
}

export function getMakeGroup(make: string): string {
  return listMakeKeys(make)[0] ?? make;
}
