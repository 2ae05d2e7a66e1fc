export interface Credentials {
  userId: string;
  token: string;
  /** When this device received `token`, in milliseconds since the epoch. */
  receivedAt: number;
}

export interface TokenStorage {
  readCredentials(): Promise<Credentials | null>;
  /** Null removes the stored credentials. */
  writeCredentials(credentials: Credentials | null): Promise<void>;
  /** Calls `listener` when another browser tab has written the credentials. */
  subscribe(listener: () => void): void;
}
