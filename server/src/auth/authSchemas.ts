import { z } from 'zod';
import { profileSchema } from '../accounts/profileSchema.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'expected 6 digits');

export const magicLinkCredentialsSchema = z
  .union([
    z.object({ token: z.string().min(1).max(256) }),
    z.object({ email: emailSchema, code: signInCodeSchema }),
  ])
  .meta({ id: 'MagicLinkCredentials' });

const identityTokenSchema = z.string().min(1).max(8192);
const nonceSchema = z.string().min(1).max(256);

export const googleCredentialsSchema = z
  .object({
    identityToken: identityTokenSchema,
    nonce: nonceSchema.optional().describe('Required exactly when the token has a nonce claim.'),
  })
  .meta({ id: 'GoogleCredentials' });

export const appleCredentialsSchema = z
  .object({
    identityToken: identityTokenSchema,
    authorizationCode: z.string().min(1).max(1024),
    nonce: nonceSchema.describe("The value whose SHA-256 digest is the token's nonce claim."),
  })
  .meta({ id: 'AppleCredentials' });

export const sessionSchema = z
  .object({ sessionToken: z.string(), profile: profileSchema })
  .meta({ id: 'Session' });

export type MagicLinkCredentials = z.infer<typeof magicLinkCredentialsSchema>;
export type GoogleCredentials = z.infer<typeof googleCredentialsSchema>;
export type AppleCredentials = z.infer<typeof appleCredentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
