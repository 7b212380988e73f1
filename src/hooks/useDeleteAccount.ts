import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../components/toast';
import { useAccount, useSession } from '../context/SessionContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  const { endSession } = useSession();
  return useMutation({
    async mutationFn() {
      await api.post('/account/delete');
      await endSession();
      showToast({ message: 'Your data was deleted.' });
    },
  });
}
