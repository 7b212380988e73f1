import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import { createAccountStorage } from '../accountStorage';
import { openOutbox, type Outbox } from '../openOutbox';

const sendEdit = jest.fn<Promise<void>, [number]>();
const onRejected = jest.fn();
let outbox: Outbox<number>;

function openTestOutbox() {
  const storage = createAccountStorage('user', jest.fn());
  return openOutbox({ storage, storageKey: 'outbox', sendEdit, onRejected });
}

async function restartOutbox() {
  outbox.close();
  outbox = await openTestOutbox();
}

async function collectSentEdits() {
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  return sendEdit.mock.calls.flat();
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendEdit.mockReset();
  onRejected.mockReset();
  await AsyncStorage.clear();
  outbox = await openTestOutbox();
});

afterEach(() => {
  outbox.close();
  jest.useRealTimers();
});

test('sends the last edit of each key, in the order of the keys', async () => {
  outbox.addEdit('a', 1);
  outbox.addEdit('b', 2);
  outbox.addEdit('a', 3);

  expect(await collectSentEdits()).toEqual([3, 2]);
});

test('sends an edit that replaces one in flight', async () => {
  sendEdit.mockImplementationOnce(async () => outbox.addEdit('a', 2));
  outbox.addEdit('a', 1);

  expect(await collectSentEdits()).toEqual([1, 2]);
});

test('sends an unsent edit after a restart', async () => {
  outbox.addEdit('a', 1);

  await restartOutbox();

  expect(await collectSentEdits()).toEqual([1]);
});

test('does not repeat an acknowledged edit after a restart', async () => {
  outbox.addEdit('a', 1);
  await outbox.sendEdits();

  await restartOutbox();

  expect(await collectSentEdits()).toEqual([1]);
});

test('retries a failed edit without blocking the next one', async () => {
  sendEdit.mockRejectedValueOnce(new ApiError('unreachable'));
  outbox.addEdit('a', 1);
  outbox.addEdit('b', 2);

  expect(await collectSentEdits()).toEqual([1, 2, 1]);
});

test('sends on reconnect without waiting for a timer', async () => {
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(0);
  outbox.addEdit('a', 1);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendEdit).toHaveBeenCalledWith(1);
});

test('drops and reports an edit refused with status 400', async () => {
  sendEdit.mockRejectedValue(new ApiError('invalidRequest', 400));
  outbox.addEdit('a', 1);

  await outbox.sendEdits();

  expect(outbox.store.getState()).toEqual({});
  expect(onRejected).toHaveBeenCalledTimes(1);
});

test('keeps an edit refused with status 402, without a timed retry', async () => {
  sendEdit.mockRejectedValue(new ApiError('reportAccessDenied', 402));
  outbox.addEdit('a', 1);

  expect(await collectSentEdits()).toEqual([1]);
  expect(outbox.store.getState()).toEqual({ a: 1 });
});

test('does not send a deferred edit', async () => {
  outbox.addDeferredEdit('a', 1);
  outbox.addEdit('b', 2);

  expect(await collectSentEdits()).toEqual([2]);
});

test('sends a deferred edit once it is released', async () => {
  outbox.addDeferredEdit('a', 1);
  await collectSentEdits();

  outbox.releaseEdit('a');

  expect(await collectSentEdits()).toEqual([1]);
});

test('sends a deferred edit after a restart', async () => {
  outbox.addDeferredEdit('a', 1);

  await restartOutbox();

  expect(await collectSentEdits()).toEqual([1]);
});

test('does not send an edit that is canceled while an earlier one is in flight', async () => {
  sendEdit.mockImplementationOnce(async () => outbox.cancelEdit('b'));
  outbox.addEdit('a', 1);
  outbox.addEdit('b', 2);

  expect(await collectSentEdits()).toEqual([1]);
});

test('stops sending when it is closed', async () => {
  sendEdit.mockImplementationOnce(async () => outbox.close());
  outbox.addEdit('a', 1);
  outbox.addEdit('b', 2);

  expect(await collectSentEdits()).toEqual([1]);
});
