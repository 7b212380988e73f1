export interface Links {
  /** Calls `listener` with the URL that launched the app and each later one. Returns a disposer. */
  subscribe: (listener: (url: string) => void) => () => void;
  /** Opens `url` outside the app. Rejects when no app can handle it. */
  openUrl: (url: string) => Promise<void>;
}
