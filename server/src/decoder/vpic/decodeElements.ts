import type { ModelRow, VpicQueries } from './createVpicQueries.ts';
import { decodeModelYear, type YearDecoding } from './decodeModelYear.ts';
import { ELEMENT, type ElementValues, getNumber } from './elements.ts';
import { getWmi, listCandidateYears } from './modelYears.ts';
import { countInvalidCharacters } from './patternKey.ts';

/** A vehicle in vPIC's own terms. */
export interface VpicVehicle extends ModelRow {
  year: number;
  manufacturer: string | null;
  values: ElementValues;
}

interface ElementDecoding {
  /** Null unless the year, make and model decode. */
  vpicVehicle: VpicVehicle | null;
  /** False if every VIN with the same descriptor has the same result. */
  dependsOnSerial: boolean;
}

/** Returns NHTSA's criteria for the better model year, most significant first. Higher is better. */
function scoreDecoding(
  queries: VpicQueries,
  vin: string,
  { year, values }: YearDecoding,
): number[] {
  const keys = queries.patternKeys.all({ wmi: getWmi(vin), year });
  const weights = queries.elementWeights.all().filter(({ elementId }) => values.get(elementId));
  return [
    Number(values.size > 0),
    -countInvalidCharacters(vin, keys),
    Number(values.has(ELEMENT.modelId)),
    weights.reduce((sum, { weight }) => sum + weight, 0),
    values.size,
  ];
}

function selectBestDecoding(
  queries: VpicQueries,
  vin: string,
  [later, earlier]: YearDecoding[],
): YearDecoding | undefined {
  if (!later || !earlier?.values.size) {
    return later;
  }
  const laterScores = scoreDecoding(queries, vin, later);
  const firstDifference = scoreDecoding(queries, vin, earlier)
    .map((score, index) => score - (laterScores[index] ?? 0))
    .find(difference => difference !== 0);
  return (firstDifference ?? 0) > 0 ? earlier : later;
}

/** Applies NHTSA's decoding rules to a well-formed `vin`. The check digit is not verified. */
export function decodeElements(queries: VpicQueries, vin: string, now: Date): ElementDecoding {
  const wmi = queries.wmi.get(getWmi(vin), now.toISOString());
  if (!wmi) {
    return { vpicVehicle: null, dependsOnSerial: false };
  }

  const years = listCandidateYears(queries, vin, wmi, now.getUTCFullYear());
  const decodings = years.map(year => decodeModelYear(queries, vin, wmi, year));
  const best = selectBestDecoding(queries, vin, decodings);
  const modelId = best && getNumber(best.values, 'modelId');
  const model = modelId ? queries.model.get(modelId) : undefined;
  return {
    vpicVehicle:
      best && model
        ? { ...model, year: best.year, manufacturer: wmi.manufacturer, values: best.values }
        : null,
    dependsOnSerial: decodings.some(decoding => decoding.dependsOnSerial),
  };
}
