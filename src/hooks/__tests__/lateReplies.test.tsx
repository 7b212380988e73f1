import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { ApiError } from '../../services/api/ApiError';
import { useUpdateZip } from '../useProfile';
import { useSearchRequest } from '../useVinSearch';

const VIN = '1HGCV1F39KA012345';

function createAccount() {
  return {
    api: { post: jest.fn(), patch: jest.fn() },
    queryClient: new QueryClient(),
    deletionsOutbox: { cancelEdit: jest.fn() },
  };
}

let mockAccount: ReturnType<typeof createAccount>;

jest.mock('../../context/SessionContext', () => ({ useAccount: () => mockAccount }));

function Provider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={mockAccount.queryClient}>{children}</QueryClientProvider>;
}

// By default a mutation's state reaches React in a timer, after `act` has returned.
notifyManager.setScheduler(notify => notify());

beforeEach(() => {
  mockAccount = createAccount();
});

test('a search reply does not overwrite an input that was acknowledged after the request', async () => {
  const { api, queryClient } = mockAccount;
  const headerKey = queryKeys.getHeaderKey(VIN);
  const editedHeader = { inputs: { mileage: 58_200 } };
  api.post.mockImplementation(async () => {
    queryClient.setQueryData(headerKey, editedHeader, { updatedAt: Date.now() + 1 });
    return { inputs: { mileage: null } };
  });
  const { result } = renderHook(() => useSearchRequest(), { wrapper: Provider });

  await act(() => result.current.mutateAsync(VIN));

  expect(queryClient.getQueryData(headerKey)).toEqual(editedHeader);
});

test('a failed search does not cancel the unsent deletion of that recent search', async () => {
  mockAccount.api.post.mockRejectedValue(new ApiError('offline'));
  const { result } = renderHook(() => useSearchRequest(), { wrapper: Provider });

  await act(async () => {
    await expect(result.current.mutateAsync(VIN)).rejects.toThrow('offline');
  });

  expect(mockAccount.deletionsOutbox.cancelEdit).not.toHaveBeenCalled();
});

test('a profile reply does not overwrite a ZIP that was saved after the request', async () => {
  const { api, queryClient } = mockAccount;
  api.patch.mockResolvedValue({ zip: '94110' });
  const { result } = renderHook(() => useUpdateZip(), { wrapper: Provider });

  await act(async () => {
    const lateReply = result.current.mutateAsync('94110').then(() => ({ zip: '30301' }));
    await queryClient.prefetchQuery({ queryKey: queryKeys.profile, queryFn: () => lateReply });
    await lateReply;
  });

  expect(queryClient.getQueryData(queryKeys.profile)).toEqual({ zip: '94110' });
});
