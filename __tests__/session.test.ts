import AsyncStorage from '@react-native-async-storage/async-storage';
import { STUB_PROFILE, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { createSessionStore } from '../src/services/account/createSessionStore';
import { findRequests, services, stubApi } from './support/renderApp';

const INPUTS_ROUTE = 'patch /report/{vin}/inputs';

let sessionStore: ReturnType<typeof createSessionStore>;

async function launchApp() {
  sessionStore?.getState().account?.close();
  sessionStore = createSessionStore(services, jest.fn());
  await sessionStore.getState().restoreSession();
}

function startSession(userId = STUB_PROFILE.id) {
  const profile = { ...STUB_PROFILE, id: userId };
  return sessionStore.getState().startSession({ sessionToken: 'token', profile });
}

function getAccount() {
  const { account } = sessionStore.getState();
  if (!account) throw new Error('sessionStore has no account');
  return account;
}

async function expireSessionWithUnsentEdit() {
  await startSession();
  const { api, inputsOutbox } = getAccount();
  inputsOutbox.addDeferredEdit('mileage', { vin: STUB_VIN, patch: { mileage: 58_200 } });
  stubApi.setRoutes({ 'get /profile': failWith(401, 'unauthenticated') });
  await expect(api.get('/profile')).rejects.toMatchObject({ status: 401 });
  await launchApp();
}

async function listStoredKeys(userId: string) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.includes(userId));
}

beforeEach(launchApp);

afterEach(() => sessionStore.getState().account?.close());

test('sends an edit that status 401 left unsent once the same user signs in again', async () => {
  await expireSessionWithUnsentEdit();

  await startSession();
  await getAccount().sendAllEdits();

  expect(findRequests(INPUTS_ROUTE).map(({ body }) => body)).toEqual([{ mileage: 58_200 }]);
});

test('erases an edit that status 401 left unsent when another user signs in', async () => {
  await expireSessionWithUnsentEdit();

  await startSession('otherUser');

  expect(await listStoredKeys(STUB_PROFILE.id)).toEqual([]);
});

test('sign-out erases unsent edits', async () => {
  await startSession();
  getAccount().layoutOutbox.addDeferredEdit('layout', { order: [], hidden: [] });

  await sessionStore.getState().endSession();

  expect(await listStoredKeys(STUB_PROFILE.id)).toEqual([]);
});

test('stores nothing from a reply that arrives after sign-out', async () => {
  await startSession();
  const account = getAccount();
  stubApi.setRoutes({
    'put /layout': layout => {
      void sessionStore.getState().endSession();
      return layout;
    },
  });

  account.layoutOutbox.addEdit('layout', { order: [], hidden: [] });
  await account.sendAllEdits();

  expect(await listStoredKeys(STUB_PROFILE.id)).toEqual([]);
});

test('a launch erases the cache that an interrupted sign-out left', async () => {
  await startSession();
  await getAccount().storage.setItem('query', 'value');
  await services.secureStorage.deleteSession();

  await launchApp();

  expect(await listStoredKeys(STUB_PROFILE.id)).toEqual([]);
});

test('sign-out resolves when the last PDF cannot be deleted', async () => {
  await startSession();
  jest.spyOn(services.documents, 'deleteFiles').mockRejectedValueOnce(new Error('ENOENT'));

  await expect(sessionStore.getState().endSession()).resolves.toBeUndefined();
});

test('keeps the first of two concurrent sessions', async () => {
  await Promise.all([startSession('firstUser'), startSession('secondUser')]);

  expect(getAccount().userId).toBe('firstUser');
  expect(await services.secureStorage.readSession()).toMatchObject({ userId: 'firstUser' });
});

test('signs in when the session cannot be stored', async () => {
  jest.spyOn(services.secureStorage, 'writeSession').mockRejectedValueOnce(new Error('ENOSPC'));

  await startSession();

  expect(getAccount().userId).toBe(STUB_PROFILE.id);
});
