import type { PaintColor } from './paintSchema.ts';

const PAINT_CODES_BY_MAKE = new Map<string, PaintColor[]>();

export function listPaintCodes(make: string): PaintColor[] {
  return PAINT_CODES_BY_MAKE.get(make.toUpperCase()) ?? [];
}
