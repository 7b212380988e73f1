import type { StickerDraft, Vehicle } from '../../services/api/generated/schema';

/** Below the draft's limit, so that the seller can add items without removing any. */
const MAX_DEFAULT_COUNT = 6;

/** Equipment that a VIN does not encode. */
const COMMON_EQUIPMENT = [
  'Apple CarPlay',
  'Android Auto',
  'Heated seats',
  'Leather seats',
  'Sunroof',
  'Navigation',
  'Remote start',
  'Tow package',
  'New tires',
];

/** Returns the seller's list, or else standard features. An optional one is never assumed. */
export function listEquipment(vehicle: Vehicle, { equipment }: StickerDraft): string[] {
  const standardFeatures = vehicle.safetyFeatures.filter(
    ({ availability }) => availability === 'standard',
  );
  return (equipment ?? standardFeatures.slice(0, MAX_DEFAULT_COUNT)).map(({ name }) => name);
}

/** Returns every name that the seller can check, `selectedNames` first. */
export function listEquipmentOptions(vehicle: Vehicle, selectedNames: string[]): string[] {
  const reportedNames = vehicle.safetyFeatures.map(({ name }) => name);
  return [...new Set([...selectedNames, ...COMMON_EQUIPMENT, ...reportedNames])];
}

/** Returns the option that `text` names, ignoring case and spacing, or else `text` normalized. */
export function resolveEquipmentName(text: string, options: string[]): string {
  const name = text.replace(/\s+/g, ' ').trim();
  return options.find(option => option.toLowerCase() === name.toLowerCase()) ?? name;
}
