import { getDateFormats } from './dateFormats';
import { describeSync } from './syncWording';

const formats = getDateFormats({
  languageTag: 'en-GB',
  regionCode: 'GB',
  timezone: 'UTC',
  uses24HourClock: true,
});

test.each([
  ['synced', 0, 0, 'Synced just now'],
  ['synced', 0, 5, 'Synced 5 min ago'],
  ['synced', 0, 90, 'Synced Sun 10 Jan, 08:30'],
  ['offline', 2, 5, 'Offline · 2 changes waiting'],
  ['failed', 0, 5, 'Can’t sync · last synced 5 min ago'],
])(
  'describes %s with %i changes, %i minutes on',
  (status, unpushedChangeCount, minutes, expected) => {
    const summary = { status, unpushedChangeCount, lastSyncedAt: Date.now() - minutes * 60_000 };

    expect(describeSync(summary, new Date(), formats)).toBe(expected);
  },
);
