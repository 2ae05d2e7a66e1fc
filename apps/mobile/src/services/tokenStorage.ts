export interface Credentials {
  userId: string;
  token: string;
  /** When this device received `token`, in milliseconds since the epoch. */
  receivedAt: number;
  /** The token of the anonymous account to delete once its records have reached this one. */
  mergedAccountToken?: string;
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
