import { z } from 'zod';

export const recentSearchSchema = z
  .object({
    vin: z.string(),
    label: z.string().describe('Display text: "2019 Honda Accord".'),
    searchedAt: z.iso.datetime(),
    isFreeToOpen: z.boolean().describe('Whether searching this VIN again uses no quota.'),
  })
  .meta({ id: 'RecentSearch' });

export type RecentSearch = z.infer<typeof recentSearchSchema>;
