import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hideToast } from '../components/toast';
import { useAccount, useSession } from '../context/SessionContext';

/** Limits the wait on a stalled connection, where each queued edit takes the request timeout. */
const FLUSH_TIMEOUT_MS = 5000;

type SignOut = UseMutationResult<
  'signedOut' | 'hasUnsentEdits',
  Error,
  { canDiscardEdits: boolean }
>;

/** Resolves when `task` settles or after `timeoutMs`, whichever is first. */
function waitWithTimeout(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void task.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Without `canDiscardEdits`, sends the queued edits first and stays signed in if any remain. */
export function useSignOut(): SignOut {
  const { api, hasUnsentEdits, sendAllEdits } = useAccount();
  const { endSession } = useSession();

  return useMutation({
    async mutationFn({ canDiscardEdits }) {
      if (!canDiscardEdits) {
        // Releases a deletion that is deferred while its Undo is on screen.
        hideToast();
        await waitWithTimeout(sendAllEdits(), FLUSH_TIMEOUT_MS);
        if (hasUnsentEdits()) return 'hasUnsentEdits';
      }
      // Sign-out must work offline. The device erases the only copy of the token either way.
      api.post('/auth/sign-out').catch(() => {});
      await endSession();
      return 'signedOut';
    },
  });
}
