/** The server's live notices that there is something to pull. */
export interface ChangeNotices {
  /** Calls `onNotice` for each notice. Resolves when the connection ends or `signal` aborts. */
  listen(token: string, onNotice: () => void, signal: AbortSignal): Promise<void>;
}
