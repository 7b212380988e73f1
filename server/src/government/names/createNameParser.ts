import { getOrCreate, listDistinct } from '../collections.ts';
import { MODEL_ALIASES } from './modelAliases.ts';
import { normalizeText, toNameKey } from './normalizeText.ts';
import { parseBadges, parsePowertrain, type Powertrain } from './qualifiers.ts';

/** A name from any source, split into the model and the qualifier that follows it. */
export interface ModelName {
  /** Normalized. */
  model: string;
  /** More than one for a name such as "Legacy/Outback". */
  modelKeys: string[];
  /** False if the name starts with no known model. Its key is then the whole name. */
  isResolved: boolean;
  qualifier: string;
  badges: string[];
  powertrain: Powertrain | null;
}

export type NameParser = (name: string) => ModelName;

const NAME_PREFIX =
  /^((REDUNDANT|ALL NEW|NEW(?! YORKER)|AUDI|CHEVROLET|FORD|GEO|JAGUAR|LAND ROVER|MAZDA|MERCEDES( BENZ)?|MINI(?! RAM)|NISSAN|POLESTAR|SCION) )+/;

/** A shorter word after a slash is a trim, as in "Cobalt LT/SS", even if a model has its name. */
const ALTERNATIVE_MODEL_KEY = /^(.{5,}|[A-Z]+\d+)$/;

function applyAliases(makeGroup: string, name: string): string {
  return (MODEL_ALIASES[makeGroup] ?? []).reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeText(name).replace(NAME_PREFIX, ''),
  );
}

/**
 * Returns the parser for the names of one make. A name belongs to the longest of `vpicModels` that
 * it starts with: "Rogue Sport AWD" is a Rogue Sport and never a Rogue, while a trim that no table
 * lists, such as "Rogue Rock Creek", still reaches its model.
 */
export function createNameParser(makeGroup: string, vpicModels: readonly string[]): NameParser {
  const knownKeys = new Set(
    vpicModels.flatMap(model =>
      applyAliases(makeGroup, model).replace(/:.*/, '').split('/').map(toNameKey),
    ),
  );
  const parsedNames = new Map<string, ModelName>();

  function splitName(text: string): Pick<ModelName, 'model' | 'qualifier'> | null {
    const [model = '', ...qualifiers] = text.split(':');
    if (qualifiers.length > 0) {
      return { model: model.trim(), qualifier: normalizeText(qualifiers.join(' ')) };
    }
    const words = text.split(' ').filter(Boolean);
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const prefix = words.slice(0, wordCount);
      if (knownKeys.has(prefix.join(''))) {
        return { model: prefix.join(' '), qualifier: words.slice(wordCount).join(' ') };
      }
    }
    return null;
  }

  function parseName(name: string): ModelName {
    const text = applyAliases(makeGroup, name);
    const parts = splitName(text);
    const { model, qualifier } = parts ?? { model: text, qualifier: '' };
    const alternativeKeys = text
      .split('/')
      .slice(1)
      .flatMap(alternative => splitName(alternative)?.model ?? [])
      .map(toNameKey)
      .filter(key => ALTERNATIVE_MODEL_KEY.test(key));
    return {
      model,
      modelKeys: listDistinct([toNameKey(model), ...alternativeKeys]),
      isResolved: parts !== null,
      qualifier,
      badges: parseBadges(makeGroup, qualifier),
      powertrain: parsePowertrain(qualifier),
    };
  }

  return name => getOrCreate(parsedNames, name, () => parseName(name));
}
