import { expect, test } from 'vitest';
import { ACCORD_VIN } from '../support/buildVehicle.ts';
import { startTestServer } from '../support/startTestServer.ts';

const DRAFT = { equipment: [{ name: 'New tires' }], contact: 'Dana', description: 'One\nowner' };

async function patchSticker(sticker: object) {
  const client = (await startTestServer()).createSignedInClient();
  await client.post('/search').send({ vin: ACCORD_VIN });
  const { status } = await client.patch(`/report/${ACCORD_VIN}/inputs`).send({ sticker });
  const { body } = await client.get(`/report/${ACCORD_VIN}`);
  return { status, storedDraft: body.inputs.sticker };
}

test('stores a sticker draft', async () => {
  expect(await patchSticker(DRAFT)).toEqual({ status: 200, storedDraft: DRAFT });
});

test.each([
  ['13 equipment items', { equipment: Array(13).fill({ name: 'Rack' }) }],
  ['an equipment name of 41 characters', { equipment: [{ name: 'W'.repeat(41) }] }],
  ['a contact of 61 characters', { contact: 'W'.repeat(61) }],
  ['a description of 281 characters', { description: 'W'.repeat(281) }],
])('refuses a draft with %s', async (_, overrides) => {
  expect(await patchSticker({ ...DRAFT, ...overrides })).toEqual({
    status: 400,
    storedDraft: null,
  });
});
