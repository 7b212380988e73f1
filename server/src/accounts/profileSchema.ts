import { z } from 'zod';

const authProviderSchema = z.enum(['google', 'apple', 'email']).meta({ id: 'AuthProvider' });

export const paidTierSchema = z.enum(['tier1', 'tier2']).meta({ id: 'PaidTier' });

export const entitlementSchema = z
  .object({
    tier: paidTierSchema,
    expiresAt: z.iso.datetime().nullable().describe('Null when the entitlement never expires.'),
    source: z.enum(['appStore', 'googlePlay', 'support']),
    willRenew: z.boolean().describe('False when access ends at `expiresAt`.'),
  })
  .meta({ id: 'Entitlement' });

export const profileSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable().describe('Null when the provider gave no verified address.'),
    authProvider: authProviderSchema,
    zip: z.string().nullable(),
    location: z.object({ city: z.string(), state: z.string() }).nullable(),
    tier: z.enum(['free', ...paidTierSchema.options]).meta({ id: 'Tier' }),
    freeSearchesUsed: z.int(),
    freeSearchLimit: z.int(),
    entitlement: z.union([entitlementSchema, z.null()]),
  })
  .meta({ id: 'Profile' });

export type AuthProvider = z.infer<typeof authProviderSchema>;
export type PaidTier = z.infer<typeof paidTierSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Profile = z.infer<typeof profileSchema>;
