import { normalizeName } from '../../decoder/display/titleCase.ts';
import { formatTrim } from '../../decoder/display/trimName.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { normalizeText } from './normalizeText.ts';

/** A rule applies when the vehicle meets every condition that it states. */
interface ModelCorrection extends Partial<Pick<Vehicle, 'bodyType' | 'powertrain'>> {
  /** Matched against vPIC's normalized model, which `correctedModel` replaces. */
  model: RegExp;
  correctedModel: string;
  /** Matched against the normalized series and trim. */
  trim?: RegExp;
  /** Matched against VIN positions 1 to 8. */
  vin?: RegExp;
  years?: [first: number, last: number];
}

export const VIN_PREFIX_LENGTH = 8;

/** vPIC's name is that of another vehicle, so these replace the displayed model too. */
const DISPLAYED_CORRECTIONS: ModelCorrection[] = [
  { model: /^(BLAZER|EQUINOX|SILVERADO|SIERRA)$/, powertrain: 'electric', correctedModel: '$1 EV' },
  { model: /^1500$/, years: [2019, 2024], vin: /^.{5}\d/, correctedModel: '1500 CLASSIC' },
  { model: /^ELANTRA$/, years: [2009, 2012], bodyType: 'wagon', correctedModel: 'ELANTRA TOURING' },
  { model: /^ELANTRA$/, years: [2013, 2020], bodyType: 'hatchback', correctedModel: 'ELANTRA GT' },
  { model: /^ESCALADE$/, trim: /\bESV\b/, correctedModel: 'ESCALADE ESV' },
  { model: /^ESCALADE$/, years: [2010, 2011], vin: /^.{5}[GHJK]/, correctedModel: 'ESCALADE ESV' },
  { model: /^ESCALADE$/, years: [2010, 2011], vin: /^.{5}[LMN]/, correctedModel: 'ESCALADE EXT' },
  { model: /^FORTE$/, bodyType: 'coupe', correctedModel: 'FORTE KOUP' },
  { model: /^PASSAT$/, years: [2009, 2010], trim: /SPORT|LUXURY|VR 6/, correctedModel: 'CC' },
  { model: /^PASSAT$/, years: [2011, 2017], vin: /^.{6}AN/, correctedModel: 'CC' },
  { model: /^SANTA FE$/, years: [2013, 2018], vin: /^5/, correctedModel: 'Santa Fe Sport' },
  { model: /^YUKON$/, trim: /\bXL\b/, correctedModel: 'YUKON XL' },
];

const CORRECTIONS: ModelCorrection[] = [
  ...DISPLAYED_CORRECTIONS,
  { model: /^(S?Q 8|[AS] 6)$/, powertrain: 'electric', correctedModel: '$1 E-TRON' },
  { model: /^(PRIUS|RAV 4)$/, powertrain: 'plugInHybrid', correctedModel: '$1 PRIME' },
  { model: /^PRIUS$/, trim: /^ZVW 35 L$/, correctedModel: 'PRIUS PRIME' },
  { model: /^CIVIC$/, trim: /^SI\b(?! \/)/, correctedModel: 'CIVIC SI' },
  { model: /^CIVIC$/, trim: /^TYPE R\b/, correctedModel: 'CIVIC TYPE R' },
  { model: /^GOLF$/, trim: /^GTI\b/, correctedModel: 'GOLF/GOLF GTI' },
  { model: /^GOLF$/, trim: /^R$/, correctedModel: 'GOLF R' },
  { model: /^GRAND CHEROKEE$/, years: [2022, 2022], vin: /^.{5}[EF]/, correctedModel: '$& WK' },
  { model: /^IMPREZA$/, trim: /\b(WRX|STI)\b/, correctedModel: 'WRX' },
  { model: /^JETTA$/, trim: /\bGLI\b/, correctedModel: 'JETTA/JETTA GLI' },
  { model: /^LEGACY$/, trim: /\bOUTBACK\b/, correctedModel: 'OUTBACK/LEGACY' },
];

function applyCorrections(vehicle: Vehicle, corrections: ModelCorrection[]): string | null {
  const model = normalizeText(vehicle.model);
  const trim = normalizeText([vehicle.series, vehicle.trim].join(' '));
  const correction = corrections.find(
    rule =>
      rule.model.test(model) &&
      (!rule.trim || rule.trim.test(trim)) &&
      (!rule.vin || rule.vin.test(vehicle.vin.slice(0, VIN_PREFIX_LENGTH))) &&
      (!rule.years || (vehicle.year >= rule.years[0] && vehicle.year <= rule.years[1])) &&
      (!rule.bodyType || rule.bodyType === vehicle.bodyType) &&
      (!rule.powertrain || rule.powertrain === vehicle.powertrain),
  );
  return correction ? model.replace(correction.model, correction.correctedModel) : null;
}

/** Returns the model as the other sources know it, where vPIC gives a sibling's name: CC for "Passat". */
export function correctModel(vehicle: Vehicle): string {
  return applyCorrections(vehicle, CORRECTIONS) ?? vehicle.model;
}

export function correctDisplayNames(
  vehicle: Vehicle,
): Pick<Vehicle, 'displayModel' | 'displayTrim'> | null {
  const model = applyCorrections(vehicle, DISPLAYED_CORRECTIONS);
  if (model === null) return null;
  const displayModel = normalizeName(model);
  return { displayModel, displayTrim: formatTrim(vehicle, displayModel) };
}
