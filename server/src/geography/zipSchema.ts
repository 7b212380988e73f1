import { z } from 'zod';

export const zipSchema = z
  .string()
  .trim()
  .regex(/^\d{5}$/, 'expected 5 digits');
