import type { Sticker } from './buildSticker';

/** Returns the sticker's content as a screen reader label. */
export function describeSticker(sticker: Sticker): string {
  return [
    'Window sticker preview',
    sticker.title,
    sticker.mileage,
    sticker.askingPrice && `Asking ${sticker.askingPrice}`,
    ...sticker.specifications,
    ...sticker.equipment,
    ...sticker.fuelFigures.map(({ label, value }) => `${label}: ${value}`),
    ...sticker.ratings.map(
      ({ label, value }) =>
        `${label}: ${typeof value === 'number' ? `${value} out of 5 stars` : value}`,
    ),
    sticker.description,
    sticker.contact,
  ]
    .filter(Boolean)
    .join('. ');
}
