import { withholdReply } from '../dev/stubApi/routes';
import { startStubApi } from '../dev/stubApi/startStubApi';
import { createApiClient } from '../src/services/api/createApiClient';

test('rejects with the code timeout after 15 seconds without a reply', async () => {
  const stubApi = await startStubApi();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  stubApi.setRoutes({
    'get /profile': () => {
      jest.advanceTimersByTime(15_000);
      return withholdReply();
    },
  });

  const request = createApiClient(stubApi.url).get('/profile');

  await expect(request).rejects.toMatchObject({ code: 'timeout', status: null });
  jest.useRealTimers();
  await stubApi.close();
});

test('rejects with the code unreachable when the connection is refused', async () => {
  const stubApi = await startStubApi();
  await stubApi.close();

  const request = createApiClient(stubApi.url).get('/profile');

  await expect(request).rejects.toMatchObject({ code: 'unreachable', status: null });
});
