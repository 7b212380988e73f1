import { z } from 'zod';
import { zipSchema } from '../geography/zipSchema.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { profileSchema } from './profileSchema.ts';

const getProfile = defineRoute({
  method: 'get',
  path: '/profile',
  operationId: 'getProfile',
  summary: 'Returns the profile, tier and quota.',
  request: {},
  response: profileSchema,
});

const updateProfile = defineRoute({
  method: 'patch',
  path: '/profile',
  operationId: 'updateProfile',
  summary: 'Sets the ZIP code.',
  request: { body: z.object({ zip: zipSchema }) },
  response: profileSchema,
  problems: ['zipNotAssigned'],
});

export const ACCOUNT_ROUTES = [getProfile, updateProfile];
