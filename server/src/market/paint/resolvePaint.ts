import type { StoredListing } from '../listings/listingStore.ts';
import { estimatePaintHex } from './estimatePaintHex.ts';
import { listPaintCodes } from './paintCodes.ts';
import type { Paint } from './paintSchema.ts';

export type ListedPaint = Pick<Paint, 'paintName' | 'paintCode' | 'paintHex'>;

/** "NH-731P" and "nh731p" are one code, as are "040" and a spreadsheet's "40". */
function normalizeCode(code: string | null): string | undefined {
  return code?.toUpperCase().replace(/^0+|[^A-Z0-9]/g, '');
}

/** Dealers add, drop and abbreviate the finish: "Lunar Silver" is "Lunar Silver Metallic". */
export function normalizePaintName(name: string): string {
  return name
    .toLowerCase()
    .replace(/\b(metallic|met|mica|pearl|(clear|pearl|tri)[ -]?coat)\b/g, '')
    .replace('grey', 'gray')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the listing that best describes the paint: the newest with a code, or else a name. */
export function findPaintListing(listings: StoredListing[]): StoredListing | undefined {
  return listings.find(listing => listing.paintCode) ?? listings.find(listing => listing.paintName);
}

/**
 * Completes the name and swatch of `paint` from the paint codes of `make`. A code is never inferred
 * from a name: makers reuse names, and a wrong code buys the wrong touch-up paint.
 */
export function resolvePaint(make: string, paint: ListedPaint | undefined): ListedPaint {
  const { paintCode = null, paintName: listedName, paintHex } = paint ?? {};
  const colors = listPaintCodes(make);
  const codeMatch = colors.find(color => normalizeCode(color.code) === normalizeCode(paintCode));
  const paintName = listedName ?? codeMatch?.name ?? null;
  if (paintName === null) {
    return { paintName, paintCode, paintHex: paintHex ?? null };
  }

  const nameKey = normalizePaintName(paintName);
  const nameMatch = colors.find(color => normalizePaintName(color.name) === nameKey);
  return {
    paintName,
    paintCode: codeMatch?.code ?? paintCode,
    paintHex: paintHex ?? nameMatch?.hex ?? estimatePaintHex(paintName),
  };
}
