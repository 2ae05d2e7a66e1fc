export interface Credentials {
  userId: string;
  token: string;
  /** When this device received `token`, in milliseconds since the epoch. */
  receivedAt: number;
}

export interface TokenStorage {
  /** How long another browser tab may take to store the replacement of a token that it revoked. */
  readonly replacementTimeoutMs: number;
  readCredentials(): Promise<Credentials | null>;
  /** Null removes the stored credentials. */
  writeCredentials(credentials: Credentials | null): Promise<void>;
  /** Calls `listener` when another browser tab has written the credentials. */
  subscribe(listener: () => void): void;
}
