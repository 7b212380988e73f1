export interface Network {
  /** Calls `listener` with the current state and on each change. Returns a disposer. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
