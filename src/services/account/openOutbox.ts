import { focusManager, onlineManager } from '@tanstack/react-query';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorStatus } from '../api/ApiError';
import type { AccountStorage } from './accountStorage';

const DEBOUNCE_DELAY_MS = 400;
const RETRY_DELAY_MS = 30_000;

/** Edits that the server has not acknowledged yet. They survive a restart and are sent in order. */
export interface Outbox<Edit> {
  store: StoreApi<Record<string, Edit>>;
  /** Queues `edit`, replacing an unsent edit with the same `key`. */
  addEdit: (key: string, edit: Edit) => void;
  /** Sends the queued edits now. Those that fail stay queued. */
  sendEdits: () => Promise<void>;
  close: () => void;
}

interface OutboxOptions<Edit> {
  storage: AccountStorage;
  storageKey: string;
  sendEdit: (edit: Edit) => Promise<void>;
  /** Called when the server refuses an edit as invalid, which no retry can change. */
  onRejected: () => void;
}

export async function openOutbox<Edit>(options: OutboxOptions<Edit>): Promise<Outbox<Edit>> {
  const store = createStore(
    persist((): Record<string, Edit> => ({}), {
      name: options.storageKey,
      storage: createJSONStorage(() => options.storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();

  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isClosed = false;

  function scheduleRun(delayMs = DEBOUNCE_DELAY_MS): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(sendEdits, delayMs);
  }

  function removeUnlessReplaced(key: string, sentEdit: Edit): void {
    const { [key]: queuedEdit, ...otherEdits } = store.getState();
    if (queuedEdit === sentEdit) store.setState(otherEdits, true);
  }

  async function sendQueuedEdit(key: string, edit: Edit): Promise<void> {
    try {
      await options.sendEdit(edit);
    } catch (error) {
      if (!hasErrorStatus(error, 400)) return scheduleRun(RETRY_DELAY_MS);
      options.onRejected();
    }
    removeUnlessReplaced(key, edit);
  }

  function sendEdits(): Promise<void> {
    lastRun = lastRun.then(async () => {
      for (const [key, edit] of Object.entries(store.getState())) await sendQueuedEdit(key, edit);
    });
    return lastRun;
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(sendEdits);
  const unsubscribeFromFocus = focusManager.subscribe(sendEdits);
  scheduleRun();

  return {
    store,
    sendEdits,
    addEdit(key, edit) {
      store.setState({ [key]: edit });
      scheduleRun();
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    },
  };
}
