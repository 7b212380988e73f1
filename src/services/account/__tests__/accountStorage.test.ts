import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccountStorage } from '../accountStorage';

beforeEach(() => AsyncStorage.clear());

test("eraseAll removes only its own account's keys", async () => {
  const storage = createAccountStorage('1', jest.fn());
  await storage.setItem('key', 'value');
  await createAccountStorage('12', jest.fn()).setItem('key', 'value');

  await storage.eraseAll();

  expect(await AsyncStorage.getAllKeys()).toEqual(['account:12:key']);
});

test('ignores a write after eraseAll', async () => {
  const storage = createAccountStorage('1', jest.fn());
  await storage.eraseAll();

  await storage.setItem('key', 'value');

  expect(await storage.listKeys()).toEqual([]);
});

test('reports a failed write through onWriteFailed', async () => {
  const onWriteFailed = jest.fn();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await createAccountStorage('1', onWriteFailed).setItem('key', 'value');

  expect(onWriteFailed).toHaveBeenCalledTimes(1);
});
