import type { SafetyRatings, StickerDraft, Vehicle } from '../../services/api/generated/schema';
import {
  formatVehicleTitle,
  type FuelFigure,
  listFuelFigures,
  listRatings,
  listSpecifications,
  type PrintedRating,
} from '../documents/vehicleFacts';
import { formatCount, formatDate, formatDollars, formatOptional } from '../format';
import type { ResolvedFuelEconomy } from '../fuelEconomy';
import { listEquipment } from './equipment';

export const EMPTY_STICKER_DRAFT: StickerDraft = { equipment: null, contact: '', description: '' };

export interface StickerInputs {
  vehicle: Vehicle;
  draft: StickerDraft;
  askingPrice: number | null;
  /** The odometer reading that the user entered, never the typical mileage. */
  enteredMileage: number | null;
  fuelEconomy: ResolvedFuelEconomy | null;
  safetyRatings: SafetyRatings | null;
  credits: { source: string; asOf: string }[];
}

/** Everything that the sticker says, as display text. */
export interface Sticker {
  vin: string;
  title: string;
  mileage: string | null;
  askingPrice: string | null;
  specifications: string[];
  equipment: string[];
  isEquipmentConfirmed: boolean;
  /** The combined figure comes first. Empty without an EPA match. */
  fuelFigures: FuelFigure[];
  isElectric: boolean;
  /** Empty when NHTSA does not list the vehicle. */
  ratings: PrintedRating[];
  isRatedBefore2011: boolean;
  description: string;
  contact: string;
  sources: string[];
}

export function buildSticker(inputs: StickerInputs): Sticker {
  const { vehicle, draft, fuelEconomy, safetyRatings, credits } = inputs;
  return {
    vin: vehicle.vin,
    title: formatVehicleTitle(vehicle),
    mileage: formatOptional(inputs.enteredMileage, miles => formatCount(miles, 'mile')),
    askingPrice: formatOptional(inputs.askingPrice, formatDollars),
    specifications: listSpecifications(vehicle),
    equipment: listEquipment(vehicle, draft).map(name => name.replaceAll('\n', ' ')),
    isEquipmentConfirmed: draft.equipment !== null,
    fuelFigures: fuelEconomy ? listFuelFigures(fuelEconomy) : [],
    isElectric: vehicle.powertrain === 'electric',
    ratings: safetyRatings ? listRatings(safetyRatings) : [],
    isRatedBefore2011: safetyRatings?.isPre2011 ?? false,
    description: draft.description,
    contact: draft.contact,
    sources: [...new Set(credits.map(({ source, asOf }) => `${source}, ${formatDate(asOf)}`))],
  };
}
