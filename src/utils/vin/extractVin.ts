import { hasValidCheckDigit } from './checkDigit';
import { findBarcodeCandidates, findTextCandidates } from './findVinCandidates';

/** Returns the first VIN with a valid check digit in a barcode's `payload`, or null. */
export function extractVinFromBarcode(payload: string): string | null {
  return findBarcodeCandidates(payload).find(hasValidCheckDigit) ?? null;
}

/** Returns the first VIN with a valid check digit in recognized `text`, or null. */
export function extractVinFromText(text: string): string | null {
  return findTextCandidates(text).find(hasValidCheckDigit) ?? null;
}
