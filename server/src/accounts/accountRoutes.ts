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

const deleteAccount = defineRoute({
  method: 'post',
  path: '/account/delete',
  operationId: 'deleteAccount',
  summary: "Deletes the user's data and sessions. It does not cancel a store subscription.",
  request: {},
  response: z.void(),
  handle: ({ user }, services) => services.deleteAccount(user.id),
});

export const ACCOUNT_ROUTES = [getProfile, updateProfile, deleteAccount];
