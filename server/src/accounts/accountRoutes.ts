import { z } from 'zod';
import { requireZipLocation } from '../geography/locateZip.ts';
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
  handle: ({ user }, { profiles }) => profiles.getProfile(user),
});

const updateProfile = defineRoute({
  method: 'patch',
  path: '/profile',
  operationId: 'updateProfile',
  summary: 'Sets the ZIP code.',
  request: { body: z.object({ zip: zipSchema }) },
  response: profileSchema,
  problems: ['zipNotAssigned'],
  handle: ({ user, body }, { users, profiles }) => {
    const { zip } = requireZipLocation(body.zip);
    users.updateUser(user.id, { zip });
    return profiles.getProfile({ ...user, zip });
  },
});

export const ACCOUNT_ROUTES = [getProfile, updateProfile];
