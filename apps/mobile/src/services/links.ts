/** The links with which the system opens the app on a phone. */
export interface LinkSource {
  /** Returns the link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the links that arrive while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
