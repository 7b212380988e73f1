import { focusManager, onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { hasErrorStatus } from '../api/ApiError';
import type { AccountStorage } from './accountStorage';
import { openPersistedStore } from './openPersistedStore';

const DEBOUNCE_DELAY_MS = 400;
const RETRY_DELAY_MS = 30_000;
const INVALID_EDIT_STATUSES = [400, 413, 422];

/** Edits that the server has not acknowledged yet. They survive a restart and are sent in order. */
export interface Outbox<Edit> {
  store: StoreApi<Record<string, Edit>>;
  /** Queues `edit`, replacing an unsent edit with the same `key`. */
  addEdit: (key: string, edit: Edit) => void;
  /** Queues `edit` but does not send it until `releaseEdit(key)` is called or the app restarts. */
  addDeferredEdit: (key: string, edit: Edit) => void;
  releaseEdit: (key: string) => void;
  cancelEdit: (key: string) => void;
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
  const store = await openPersistedStore<Edit>(options.storage, options.storageKey);

  const deferredKeys = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isClosed = false;

  function scheduleRun(delayMs = DEBOUNCE_DELAY_MS): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(sendEdits, delayMs);
  }

  function removeEdit(key: string): void {
    if (!(key in store.getState())) return;
    const otherEdits = Object.entries(store.getState()).filter(([otherKey]) => otherKey !== key);
    store.setState(Object.fromEntries(otherEdits), true);
    deferredKeys.delete(key);
  }

  async function sendQueuedEdit(key: string): Promise<void> {
    const edit = store.getState()[key];
    if (edit === undefined || deferredKeys.has(key) || isClosed) return;
    try {
      await options.sendEdit(edit);
    } catch (error) {
      // Access returns only with a search or a purchase, so a timed retry would never end.
      if (hasErrorStatus(error, 402)) return;
      const isInvalid = INVALID_EDIT_STATUSES.some(status => hasErrorStatus(error, status));
      if (!isInvalid) return scheduleRun(RETRY_DELAY_MS);
      options.onRejected();
    }
    if (store.getState()[key] === edit) removeEdit(key);
  }

  function sendEdits(): Promise<void> {
    lastRun = lastRun.then(async () => {
      for (const key of Object.keys(store.getState())) await sendQueuedEdit(key);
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
    addDeferredEdit(key, edit) {
      deferredKeys.add(key);
      store.setState({ [key]: edit });
    },
    releaseEdit(key) {
      if (deferredKeys.delete(key)) scheduleRun();
    },
    cancelEdit: removeEdit,
    close() {
      isClosed = true;
      clearTimeout(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    },
  };
}
