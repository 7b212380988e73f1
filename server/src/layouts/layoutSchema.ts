import { z } from 'zod';

/** The app owns the list of modules, so that adding one needs no server release. */
const moduleKeysSchema = z
  .array(z.string().regex(/^[A-Za-z0-9]{1,40}$/, 'expected 1 to 40 letters and digits'))
  .max(100)
  .refine(keys => new Set(keys).size === keys.length, 'expected no duplicate keys');

export const moduleLayoutSchema = z
  .object({ order: moduleKeysSchema, hidden: moduleKeysSchema })
  .meta({ id: 'ModuleLayout' });

export type ModuleLayout = z.infer<typeof moduleLayoutSchema>;
