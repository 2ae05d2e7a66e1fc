import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { DateFormats } from './dateFormats';
import { formatCount } from './wording';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failed';

export interface SyncSummary {
  status: SyncStatus;
  unpushedChangeCount: number;
  lastSyncedAt: number | null;
}

const MINUTES_IN_HOUR = 60;

function formatSyncTime(syncedAt: Date, now: Date, formats: DateFormats): string {
  const minutes = differenceInMinutes(now, syncedAt);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_IN_HOUR) return `${minutes} min ago`;
  return `${formats.formatDate(syncedAt, now)}, ${formats.formatTime(syncedAt)}`;
}

/** "Synced just now", "Offline · 2 changes waiting" or "Can’t sync · last synced 5 min ago". */
export function describeSync(summary: SyncSummary, now: Date, formats: DateFormats): string {
  const { status, unpushedChangeCount, lastSyncedAt } = summary;
  const time = lastSyncedAt === null ? null : formatSyncTime(new Date(lastSyncedAt), now, formats);
  if (status === 'syncing') return 'Syncing…';
  if (status === 'synced') return time ? `Synced ${time}` : 'Not synced yet';

  const problem = status === 'offline' ? 'Offline' : 'Can’t sync';
  if (unpushedChangeCount > 0) {
    return `${problem} · ${formatCount(unpushedChangeCount, 'change')} waiting`;
  }
  return `${problem} · ${time ? `last synced ${time}` : 'not synced yet'}`;
}
