import { createTitleCaser, normalizeName, removeParentheticals } from './titleCase.ts';

/** A vehicle's names as vPIC gives them. */
export interface VpicNames {
  make: string;
  model: string;
  trim: string | null;
  series: string | null;
}

export const MAKE_SPELLINGS = [
  'AM',
  'BMW',
  'BYD',
  'BrightDrop',
  'CFMOTO',
  'DeLorean',
  'GEM',
  'GMC',
  'IC',
  'KTM',
  'McLaren',
  'MG',
  'MINI',
  'MV',
  'RUF',
  'RV',
  'SRT',
  'SSC',
  'VinFast',
  'VPG',
];

/** A truck's or van's payload class, which owners say as part of the model: "Silverado 1500". */
const PAYLOAD_CLASS = /\b[1-5]500?(?: ?HD)?\b/g;
const MODELS_WITH_PAYLOAD_CLASS =
  /^(Silverado|Sierra|Ram|Ram Van|Ram Wagon|Express|Savana|Transit|Sprinter|ProMaster)( HD)?$/i;

/** vPIC files Scions as Toyota models. */
const SCION_PREFIX = /^Scion /i;

const toMakeCase = createTitleCaser(MAKE_SPELLINGS);

export function formatMake({ make, model }: VpicNames): string {
  return SCION_PREFIX.test(model) ? 'Scion' : toMakeCase(removeParentheticals(make));
}

/** The Polestar model "Polestar 2" becomes "2", because the make is displayed before it. */
function removeMakePrefix(names: VpicNames): string {
  const prefix = `${formatMake(names).toLowerCase()} `;
  return names.model.toLowerCase().startsWith(prefix)
    ? names.model.slice(prefix.length)
    : names.model;
}

export function formatModel(names: VpicNames): string {
  const { model, series, trim } = names;
  const name =
    normalizeName(removeParentheticals(removeMakePrefix(names)).replace(/ ?, ?/g, ' / ')) || model;
  const [, baseName, heavyDutySuffix = ''] = MODELS_WITH_PAYLOAD_CLASS.exec(name) ?? [];
  if (!baseName) {
    return name;
  }
  const [payloadClass, otherClass] = new Set(`${series} ${trim}`.match(PAYLOAD_CLASS));
  if (!payloadClass || otherClass) {
    return name;
  }
  return `${baseName} ${payloadClass}${payloadClass.endsWith('HD') ? '' : heavyDutySuffix}`;
}
