import paintTable from './paintCodes.json' with { type: 'json' };
import type { PaintColor } from './paintSchema.ts';

export const PAINT_TABLE_SOURCE = { source: 'Published paint code lists', asOf: paintTable.asOf };

export function listPaintCodes(make: string): PaintColor[] {
  return paintTable.groups.find(group => group.makes.includes(make.toUpperCase()))?.colors ?? [];
}
