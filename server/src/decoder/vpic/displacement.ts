import { type ElementValues, getNumber } from './elements.ts';

const LITERS_PER_CUBIC_INCH = 0.016387064;
const CC_PER_LITER = 1000;

/** Returns the unrounded displacement from whichever of its three units vPIC reports. */
export function getDisplacementLiters(values: ElementValues): number | null {
  const cc = getNumber(values, 'displacementCc');
  const cubicInches = getNumber(values, 'displacementCubicInches');
  return (
    getNumber(values, 'displacementLiters') ??
    (cc && cc / CC_PER_LITER) ??
    (cubicInches && cubicInches * LITERS_PER_CUBIC_INCH)
  );
}
