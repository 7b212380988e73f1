const WHOLE_VIN = /\b[A-HJ-NPR-Z0-9]{17}\b/;

// No VIN contains an I, so "VIN" at the start is always a label.
const VIN_LABEL = /^\W*V\.?I\.?N\b\.?(\s*(NUMBER|NO\b))?|^VIN/;

/** Reduces typed or pasted text to the upper-case letters and digits of its VIN. */
export function normalizeVinInput(text: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const wholeVin = WHOLE_VIN.exec(upperCaseText)?.[0];
  return wholeVin ?? upperCaseText.replace(VIN_LABEL, '').replace(/[^A-Z0-9]/g, '');
}
