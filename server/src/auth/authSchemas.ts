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

export const sessionSchema = z
  .object({ sessionToken: z.string(), profile: profileSchema })
  .meta({ id: 'Session' });

export type MagicLinkCredentials = z.infer<typeof magicLinkCredentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
