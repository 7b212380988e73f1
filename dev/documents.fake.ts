import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Documents, PrintableDocument } from '../src/services/documents/Documents';

export interface DocumentRequest extends PrintableDocument {
  action: 'print' | 'export';
}

export interface FakeDocuments extends Documents {
  /** The browser preview displays this request, and tests read it. */
  lastRequest: StoreApi<DocumentRequest | null>;
}

const lastRequest = createStore<DocumentRequest | null>(() => null);

export const fakeDocuments: FakeDocuments = {
  lastRequest,
  printDocument: async document => lastRequest.setState({ ...document, action: 'print' }),
  exportPdf: async document => lastRequest.setState({ ...document, action: 'export' }),
  deleteFiles: async () => lastRequest.setState(null),
};
