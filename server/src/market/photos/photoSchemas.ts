import { z } from 'zod';

const DEFAULT_WIDTH = 640;
const MAX_WIDTH = 1280;
const PHOTO_WIDTHS = [320, DEFAULT_WIDTH, MAX_WIDTH];

export const photoRequestSchemas = {
  params: z.object({ photoId: z.string() }),
  query: z.object({
    width: z.coerce
      .number()
      .int()
      .positive()
      .default(DEFAULT_WIDTH)
      .describe(`Pixels. Rounded up to one of ${PHOTO_WIDTHS.join(', ')}.`),
  }),
};

/** Limits the number of cached sizes per photo. */
export function roundUpPhotoWidth(requestedWidth: number): number {
  return PHOTO_WIDTHS.find(width => width >= requestedWidth) ?? MAX_WIDTH;
}
