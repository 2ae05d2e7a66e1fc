import { randomUUID } from 'node:crypto';

import type { PullResponse, PurgedRecord, PushRequest } from '../../src/api/generated/types.gen';
import { DEFAULT_GAP_MINUTES } from '../../src/domain/gaps';
import {
  type Collection,
  COLLECTIONS,
  type Entitlement,
  type RecordBatch,
  type RecordTypes,
  type Usage,
  type User,
} from '../../src/domain/records';
import { EPOCH, isNewer } from '../../src/domain/timestamps';
import { toMonthKey } from '../../src/domain/usage';

interface Row {
  collection: Collection | 'purgedRecords';
  record: RecordTypes[Collection] | PurgedRecord;
  sequence: number;
}

/** One account on the fake server: the newest version of each record wins. */
export class FakeAccount {
  user: User = {
    id: randomUUID(),
    email: null,
    isAnonymous: true,
    usualGapMinutes: DEFAULT_GAP_MINUTES,
    morningPlanTime: '07:30',
    timezone: 'UTC',
    locale: null,
    createdAt: EPOCH,
    updatedAt: EPOCH,
    deletedAt: null,
  };
  usage: Usage = {
    monthKey: toMonthKey(new Date()),
    sortsUsed: 0,
    picksUsed: 0,
    sortLimit: 20,
    pickLimit: 60,
  };
  entitlement: Entitlement = { pro: false, plan: null, expiresAt: null };
  /** Replacing it revokes the earlier token. */
  token: string = randomUUID();
  password: string | null = null;
  isDeleted = false;
  readonly changeListeners = new Set<() => void>();
  private readonly rows = new Map<string, Row>();
  private sequence = 0;

  linkEmail(email: string, password: string): void {
    this.user = { ...this.user, email, isAnonymous: false };
    this.password = password;
  }

  getRecord<Name extends Collection>(collection: Name, id: string): RecordTypes[Name] | undefined {
    return this.rows.get(`${collection}/${id}`)?.record as RecordTypes[Name] | undefined;
  }

  /** Stores `batch` unconditionally, as the server's own writes do, and sends a notice. */
  storeRecords(batch: RecordBatch): void {
    for (const collection of COLLECTIONS) {
      for (const record of batch[collection] ?? []) this.storeRow(collection, record);
    }
    for (const listener of this.changeListeners) listener();
  }

  purgeRecord(collection: Collection, id: string): void {
    this.rows.delete(`${collection}/${id}`);
    this.storeRow('purgedRecords', { id, deletedAt: new Date().toISOString() });
  }

  applyPush({ user, ...records }: PushRequest): void {
    const batch = records as RecordBatch;
    for (const collection of COLLECTIONS) {
      for (const pushed of batch[collection] ?? []) {
        if (this.rows.has(`purgedRecords/${pushed.id}`)) continue;
        const stored = this.getRecord(collection, pushed.id);
        this.storeRow(collection, stored && !isNewer(pushed, stored) ? stored : pushed);
      }
    }
    if (user && isNewer(user, this.user)) this.user = { ...this.user, ...user } as User;
  }

  buildPage(cursor: string | null): PullResponse {
    const rows = [...this.rows.values()].filter(({ sequence }) => sequence > Number(cursor));
    const lists = [...COLLECTIONS, 'purgedRecords'].map((name) => [
      name,
      rows.filter(({ collection }) => collection === name).map(({ record }) => record),
    ]);
    return {
      ...(Object.fromEntries(lists) as Pick<PullResponse, Row['collection']>),
      user: { ...this.user },
      usage: { ...this.usage },
      entitlement: { ...this.entitlement },
      serverTime: new Date().toISOString(),
      cursor: String(this.sequence),
      hasMore: false,
    };
  }

  private storeRow(collection: Row['collection'], record: Row['record']): void {
    this.sequence += 1;
    this.rows.set(`${collection}/${record.id}`, { collection, record, sequence: this.sequence });
  }
}
