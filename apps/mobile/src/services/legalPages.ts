export interface LegalPage {
  title: string;
  url: string;
}

/** The publisher's terms and privacy policy, which the stores require for a subscription. */
export interface LegalPages {
  /** Only the pages whose address the build has. */
  pages: readonly LegalPage[];
  /** Opens `page` in the browser. Rejects where no app can open its `url`. */
  openPage(page: LegalPage): Promise<void>;
}
