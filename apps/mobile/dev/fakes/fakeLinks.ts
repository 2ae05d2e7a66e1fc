import type { LinkSource } from '../../src/services/links';

export class FakeLinks implements LinkSource {
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
