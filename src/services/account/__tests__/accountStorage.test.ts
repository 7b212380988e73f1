import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccountStorage, eraseAccountEntries } from '../accountStorage';

beforeEach(() => AsyncStorage.clear());

test("listKeys returns only its own account's keys", async () => {
  const storage = createAccountStorage('1', jest.fn());
  await storage.setItem('key', 'value');
  await createAccountStorage('12', jest.fn()).setItem('otherKey', 'value');

  expect(await storage.listKeys()).toEqual(['key']);
});

test('eraseAccountEntries keeps retained entries and keys that belong to no account', async () => {
  await createAccountStorage('1', jest.fn()).setItem('key', 'value');
  await createAccountStorage('12', jest.fn()).setItem('key', 'value');
  await AsyncStorage.setItem('hasSession', 'true');

  await eraseAccountEntries(({ userId }) => userId === '12');

  expect(await AsyncStorage.getAllKeys()).toEqual(['account:12:key', 'hasSession']);
});

test('ignores a write after disableWrites', async () => {
  const storage = createAccountStorage('1', jest.fn());
  storage.disableWrites();

  await storage.setItem('key', 'value');

  expect(await storage.listKeys()).toEqual([]);
});

test('reports consecutive failed writes through one call of onWriteFailed', async () => {
  const onWriteFailed = jest.fn();
  const storage = createAccountStorage('1', onWriteFailed);
  const error = new Error('database or disk is full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await storage.setItem('firstKey', 'value');
  await storage.setItem('secondKey', 'value');

  expect(onWriteFailed).toHaveBeenCalledTimes(1);
});
