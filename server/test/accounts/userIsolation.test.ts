import { expect, test } from 'vitest';
import { createUserData, readUserData, SAVED_VIN } from '../support/createUserData.ts';
import { startTestServer } from '../support/startTestServer.ts';

async function createTwoClients() {
  const server = await startTestServer();
  return { owner: server.createSignedInClient(), otherUser: server.createSignedInClient() };
}

test("a user reads none of another user's data", async () => {
  const { owner, otherUser } = await createTwoClients();
  const expectedData = await readUserData(otherUser);

  await createUserData(owner);

  expect(await readUserData(otherUser)).toEqual(expectedData);
});

test("a report omits another user's inputs for the same VIN", async () => {
  const { owner, otherUser } = await createTwoClients();
  const { body: expectedHeader } = await otherUser.post('/search').send({ vin: SAVED_VIN });

  await createUserData(owner);

  expect((await readUserData(otherUser)).report).toEqual(expectedHeader);
});

test("a user's writes change none of another user's data", async () => {
  const { owner, otherUser } = await createTwoClients();
  await createUserData(owner);
  const expectedData = await readUserData(owner);

  await createUserData(otherUser);
  await otherUser.patch('/profile').send({ id: owner.userId, zip: '10001' }).expect(200);
  await otherUser.patch(`/report/${SAVED_VIN}/inputs`).send({ mileage: 1 }).expect(200);
  await otherUser
    .put('/layout')
    .send({ order: ['recalls'], hidden: [] })
    .expect(200);
  await otherUser.delete(`/saved?vin=${SAVED_VIN}`).expect(204);
  await otherUser.delete(`/searches?vin=${SAVED_VIN}`).expect(204);
  await otherUser.post('/account/delete').send({ userId: owner.userId }).expect(204);

  expect(await readUserData(owner)).toEqual(expectedData);
});
