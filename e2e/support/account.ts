import type { PullResponse, PushRequest, PushResponse } from '../../apps/mobile/src/api/generated';

export function getApiUrl(): string {
  const apiUrl = process.env.E2E_API_URL;
  if (!apiUrl) throw new Error('E2E_API_URL is not set; the global setup has not run.');
  return apiUrl;
}

const MAX_PUSH_RECORD_COUNT = 1000;

/** An account on the real server, reached over HTTP as another device of its owner would. */
export class Account {
  constructor(readonly token: string) {}

  /** Sends a POST when `body` is given, and a GET otherwise. */
  async sendRequest<Result>(route: string, body?: object): Promise<Result> {
    const response = await fetch(`${getApiUrl()}${route}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Result;
  }

  /** Stores any number of records. An open app receives them through its WebSocket notice. */
  async pushRecords(batch: Omit<PushRequest, 'user'>): Promise<void> {
    // Items go last, so that an app which shows an item also has its steps.
    const { items = [], ...otherCollections } = batch;
    for (const [collection, records] of Object.entries({ ...otherCollections, items })) {
      for (let start = 0; start < records.length; start += MAX_PUSH_RECORD_COUNT) {
        const { rejectedRecords } = await this.sendRequest<PushResponse>('/sync/push', {
          [collection]: records.slice(start, start + MAX_PUSH_RECORD_COUNT),
        });
        if (rejectedRecords.length > 0) throw new Error(JSON.stringify(rejectedRecords));
      }
    }
  }

  /** Returns the first page of the account's records. */
  pullRecords(): Promise<PullResponse> {
    return this.sendRequest('/sync/pull');
  }

  /** Uses up `sortCount` of the month's free sorts. */
  async consumeSorts(sortCount: number): Promise<void> {
    const request = { text: 'buy milk', timezone: 'UTC', usualGapMinutes: 15 };
    for (let index = 0; index < sortCount; index += 1) await this.sendRequest('/ai/sort', request);
  }

  async grantPro(): Promise<void> {
    await this.sendRequest('/dev/entitlement', { pro: true, plan: 'monthly' });
  }
}
