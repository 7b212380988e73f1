import type { Paint, PaintInput } from '../../services/api/generated/schema';

/** Returns the paint that a listing of this VIN names, or null. */
export function getListedPaint({ paintCode, paintName, paintHex }: Paint): PaintInput | null {
  if (paintCode === null && paintName === null) return null;
  return { code: paintCode, name: paintName, hex: paintHex };
}

/** "NH-731P" and "nh 731p" are one code. */
function normalizeCode(code: string): string {
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/**
 * Returns the paint for a code typed from the door label, or null when `text` has no letter or
 * digit. An unknown code is kept, and takes the listing's color unless that has another code.
 */
export function resolvePaintCode(text: string, paint: Paint): PaintInput | null {
  const normalizedCode = normalizeCode(text);
  if (normalizedCode === '') return null;

  const listedPaint = getListedPaint(paint);
  const match = [listedPaint, ...paint.palette, ...paint.knownCodes].find(
    color => normalizeCode(color?.code ?? '') === normalizedCode,
  );
  const fallbackColor = listedPaint?.code === null ? listedPaint : { name: null, hex: null };
  return match ?? { ...fallbackColor, code: text.trim().toUpperCase() };
}
