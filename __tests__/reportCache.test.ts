import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { STUB_HEADER, STUB_PROFILE, STUB_VIN } from '../dev/stubApi/fixtures';
import { failWith } from '../dev/stubApi/routes';
import { STUB_SECTIONS } from '../dev/stubApi/sections';
import { SECTION_NAMES } from '../src/components/report/moduleRegistry';
import type { SyncOptions } from '../src/services/account/createReportSync';
import { createSessionStore } from '../src/services/account/createSessionStore';
import type { Account } from '../src/services/account/openAccount';
import { queryKeys } from '../src/services/account/queryKeys';
import { readStoredData } from '../src/services/account/queryStorage';
import type { SectionName } from '../src/services/api/sectionTypes';
import { services, stubApi } from './support/renderApp';

const HEADER_ROUTE = 'get /report/{vin}';
const RECALLS_ROUTE = 'get /report/{vin}/recalls';
const MARKET_ROUTE = 'get /report/{vin}/market';
const ALL_ROUTES = [HEADER_ROUTE, RECALLS_ROUTE, MARKET_ROUTE];
const FIFTY_VINS = Array.from({ length: 50 }, (_, index) => String(index).padStart(17, '0'));

let sessionStore: ReturnType<typeof createSessionStore>;
let account: Account;

async function restoreAccount() {
  sessionStore = createSessionStore(services, jest.fn());
  await sessionStore.getState().restoreSession();
  const restoredAccount = sessionStore.getState().account;
  if (!restoredAccount) throw new Error('restoreSession opened no account');
  account = restoredAccount;
}

/** Returns the routes that the sync requested. */
async function syncReports(options: Partial<SyncOptions> = {}) {
  const startIndex = stubApi.requests.length;
  await account.syncReports({
    zip: '30301',
    sectionNames: ['recalls', 'market'],
    savedVins: [STUB_VIN],
    recentVins: [],
    ...options,
  });
  return stubApi.requests.slice(startIndex).map(request => request.route);
}

async function syncAndRestart(options?: Partial<SyncOptions>) {
  await syncReports(options);
  account.close();
  await restoreAccount();
}

function readStoredSection(name: SectionName) {
  return readStoredData(account.storage, queryKeys.getSectionKey(STUB_VIN, name));
}

function advanceClockByOneDay() {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 24 * 60 * 60_000);
}

function returnToForeground(time: number) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

beforeEach(async () => {
  await services.secureStorage.writeSession({ userId: STUB_PROFILE.id, sessionToken: 'token' });
  await restoreAccount();
});

afterEach(() => {
  account.close();
  jest.spyOn(Date, 'now').mockRestore();
});

test('SECTION_NAMES includes every section, so that a downloaded report is complete', () => {
  expect(SECTION_NAMES).toEqual(expect.arrayContaining(Object.keys(STUB_SECTIONS)));
});

test('requests only the tracked sections on a cold start with 50 fresh reports', async () => {
  await syncAndRestart({ savedVins: FIFTY_VINS });

  expect(await syncReports({ savedVins: FIFTY_VINS })).toEqual(Array(50).fill(RECALLS_ROUTE));
});

test('makes no request in the second sync after a launch', async () => {
  await syncAndRestart();
  await syncReports();

  expect(await syncReports()).toEqual([]);
});

test('requests recalls and listings after a return to the foreground', async () => {
  await syncReports({ sectionNames: SECTION_NAMES });

  returnToForeground(Date.now() + 60_000);

  expect(await syncReports()).toEqual([RECALLS_ROUTE, 'get /report/{vin}/listings']);
});

test('does not check 50 reports twice within 20 seconds', async () => {
  const checkTime = Date.now();
  returnToForeground(checkTime);
  jest.spyOn(Date, 'now').mockReturnValue(checkTime + 1);
  await syncReports({ savedVins: FIFTY_VINS });

  returnToForeground(checkTime + 19_000);

  expect(await syncReports({ savedVins: FIFTY_VINS })).toEqual([]);
});

test('has at most 3 requests in flight', async () => {
  const sendRequest = account.api.get;
  const inFlightCounts: number[] = [];
  let inFlightCount = 0;
  account.api.get = (...parameters) => {
    inFlightCounts.push(++inFlightCount);
    return sendRequest(...parameters).finally(() => inFlightCount--);
  };

  await Promise.all([syncReports({ savedVins: FIFTY_VINS }), syncReports()]);

  expect(Math.max(...inFlightCounts)).toBe(3);
});

test('stops downloading when the server limits the rate', async () => {
  stubApi.setRoutes({ [HEADER_ROUTE]: failWith(429, 'rateLimited') });

  expect(await syncReports({ savedVins: FIFTY_VINS })).toHaveLength(3);
});

test('refreshes a report that is one day old', async () => {
  await syncAndRestart();
  advanceClockByOneDay();

  expect(await syncReports()).toEqual(ALL_ROUTES);
});

test('refreshes only the sections that read a changed ZIP', async () => {
  await syncReports();

  expect(await syncReports({ zip: '94103' })).toEqual([HEADER_ROUTE, MARKET_ROUTE]);
});

test('retries only the section that failed', async () => {
  stubApi.setRoutes({ [RECALLS_ROUTE]: failWith(503, 'sectionFailed') });
  await syncAndRestart();

  expect(await syncReports()).toEqual([HEADER_ROUTE, RECALLS_ROUTE]);
});

test('keeps the stored section when its refresh fails', async () => {
  await syncAndRestart();
  advanceClockByOneDay();
  stubApi.setRoutes({ [RECALLS_ROUTE]: failWith(503, 'sectionFailed') });

  await syncAndRestart();

  expect(await readStoredSection('recalls')).toMatchObject({ section: { status: 'available' } });
});

test('does not overwrite a header that changed during its download', async () => {
  const headerKey = queryKeys.getHeaderKey(STUB_VIN);
  const editedHeader = { ...STUB_HEADER, inputs: { ...STUB_HEADER.inputs, mileage: 58_200 } };
  stubApi.setRoutes({
    [HEADER_ROUTE]: () => {
      account.queryClient.setQueryData(headerKey, editedHeader, { updatedAt: Date.now() + 1 });
      return STUB_HEADER;
    },
  });

  await syncReports();

  expect(account.queryClient.getQueryData(headerKey)).toEqual(editedHeader);
});

test('downloads entries of another cache version again', async () => {
  await syncAndRestart();
  for (const [key, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(value ?? ''), buster: '0' }));
  }

  expect(await syncReports()).toEqual(ALL_ROUTES);
});

test.each([
  ['keeps a saved report', [STUB_VIN], [], true],
  ['keeps a recent report', [], [STUB_VIN], true],
  ['evicts a report that is neither saved nor recent', [], [], false],
])('%s', async (_, savedVins, recentVins, isExpected) => {
  await syncAndRestart();

  await syncAndRestart({ savedVins, recentVins, sectionNames: [] });

  expect((await readStoredSection('market')) !== undefined).toBe(isExpected);
});

test('keeps an unlisted report that is still in memory', async () => {
  await syncReports();

  await syncAndRestart({ savedVins: [] });

  expect(await readStoredSection('market')).toBeDefined();
});

test('sign-out erases the stored reports', async () => {
  await syncAndRestart();

  await sessionStore.getState().endSession();

  expect(await account.storage.listKeys()).toEqual([]);
});

test('sign-out clears the photo disk cache', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await sessionStore.getState().endSession();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
