export interface StoredSession {
  userId: string;
  sessionToken: string;
}

export interface SecureStorage {
  readSession: () => Promise<StoredSession | null>;
  writeSession: (session: StoredSession) => Promise<void>;
  deleteSession: () => Promise<void>;
}
