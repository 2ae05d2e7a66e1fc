import type { LegalPage, LegalPages } from '../../src/services/legalPages';

export class FakeLegalPages implements LegalPages {
  pages: LegalPage[] = [];
  readonly openedUrls: string[] = [];

  async openPage({ url }: LegalPage): Promise<void> {
    this.openedUrls.push(url);
  }
}
