import type { SignedInClient } from './startTestServer.ts';

export const SAVED_VIN = '1HGCM82633A004352';

/** Searches, saves and edits a report, and stores a layout, as the user of `client`. */
export async function createUserData(client: SignedInClient) {
  await client.post('/search').send({ vin: SAVED_VIN }).expect(200);
  await client.post('/saved').send({ vin: SAVED_VIN }).expect(200);
  await client.patch(`/report/${SAVED_VIN}/inputs`).send({ mileage: 58_200 }).expect(200);
  await client
    .put('/layout')
    .send({ order: ['safety', 'paint'], hidden: ['paint'] })
    .expect(200);
}

export async function readUserData(client: SignedInClient) {
  const paths = ['/profile', '/searches', '/saved', '/layout', `/report/${SAVED_VIN}`];
  const responses = await Promise.all(paths.map(path => client.get(path)));
  const [profile, searches, saved, layout, report] = responses.map(response => response.body);
  return { profile, searches, saved, layout, report };
}
