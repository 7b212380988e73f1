import type { Links } from '../src/services/links/Links';

export interface FakeLinks extends Links {
  /** Delivers `url` to the app, as if the user had tapped it in an email. */
  receiveUrl: (url: string) => void;
}

/** Adds `receiveUrl` to `baseLinks`. */
export function createFakeLinks(baseLinks: Links): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    ...baseLinks,
    receiveUrl: url => listeners.forEach(listener => listener(url)),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = baseLinks.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
