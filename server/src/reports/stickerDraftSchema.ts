import { z } from 'zod';

const stickerEquipmentSchema = z
  .object({ name: z.string().trim().min(1).max(40) })
  .meta({ id: 'StickerEquipment' });

/** The seller's part of the window sticker. The limits keep its one page legible. */
export const stickerDraftSchema = z
  .object({
    equipment: z
      .array(stickerEquipmentSchema)
      .max(12)
      .nullable()
      .describe('Null until the seller has reviewed the equipment.'),
    contact: z.string().trim().max(60),
    description: z.string().trim().max(280),
  })
  .meta({ id: 'StickerDraft' });
