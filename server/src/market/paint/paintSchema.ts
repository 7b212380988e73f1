import { z } from 'zod';

const hexSchema = z.string().nullable().describe('#RRGGBB. An approximation for a swatch.');

const paintColorSchema = z
  .object({ code: z.string().nullable(), name: z.string(), hex: hexSchema })
  .meta({ id: 'PaintColor' });

export const paintSchema = z
  .object({
    paintName: z.string().nullable().describe('From a listing of this VIN.'),
    paintCode: z.string().nullable(),
    paintHex: hexSchema,
    palette: z.array(paintColorSchema).describe('The colors to pick from, most common first.'),
    paletteScope: z
      .enum(['model', 'make'])
      .describe('`make` when no listing of this model names a color.'),
    knownCodes: z
      .array(paintColorSchema)
      .describe("The make's known codes, for looking up a code typed from the door label."),
  })
  .meta({ id: 'Paint' });

export type PaintColor = z.infer<typeof paintColorSchema>;
export type Paint = z.infer<typeof paintSchema>;
