import type { Vehicle } from '../vehicleSchema.ts';
import { type ElementValues, getText } from '../vpic/elements.ts';
import { MAKE_SPELLINGS } from './modelNames.ts';
import { createTitleCaser, removeParentheticals } from './titleCase.ts';

const LEGAL_FORMS = ['AB', 'AG', 'BV', 'CV', 'GmbH', 'KG', 'LLC', 'LP', 'NV', 'RL', 'SA', 'SpA'];
const ACRONYMS = ['CIVAC', 'FCA', 'GM', 'SAIC', 'TABC', 'UK', 'US', 'USA'];
const PARTICLES = ['and', 'de', 'del', 'do', 'of', 'the'];

const toOriginCase = createTitleCaser([
  ...MAKE_SPELLINGS,
  ...LEGAL_FORMS,
  ...ACRONYMS,
  ...PARTICLES,
]);

/** Formats the name of a company or a location. */
function formatOriginName(name: string | null): string | null {
  if (name === null) {
    return null;
  }
  const text = toOriginCase(removeParentheticals(name))
    .replace(/ ?, ?/g, ', ')
    .replace('S.P.A', 'S.p.A');
  return text.charAt(0).toUpperCase() + text.slice(1) || null;
}

export function describeOrigin(
  manufacturer: string | null,
  values: ElementValues,
): Pick<Vehicle, 'manufacturer' | 'plant'> {
  return {
    manufacturer: formatOriginName(manufacturer),
    plant: {
      city: formatOriginName(getText(values, 'plantCity')?.replace(/ #\d/, '') ?? null),
      state: formatOriginName(getText(values, 'plantState')),
      country: formatOriginName(getText(values, 'plantCountry')),
    },
  };
}
