import { getDateFormats } from './dateFormats';
import { setTimezone } from '../../testing/timezone';

const FRIDAY_EVENING = new Date('2027-01-15T17:00:00Z');

function buildFormats(settings = {}) {
  return getDateFormats({
    languageTag: 'en-GB',
    regionCode: 'GB',
    timezone: 'UTC',
    uses24HourClock: true,
    ...settings,
  });
}

test.each([
  [true, '2027-01-15T17:00:00Z', /^17:00$/],
  [true, '2027-01-15T00:05:00Z', /^00:05$/],
  [false, '2027-01-15T17:00:00Z', /^5:00\spm$/i],
  [false, '2027-01-15T00:05:00Z', /^12:05\sam$/i],
])('with uses24HourClock %s, writes %s as %s', (uses24HourClock, instant, expected) => {
  expect(buildFormats({ uses24HourClock }).formatTime(new Date(instant))).toMatch(expected);
});

test.each([
  ['GB', '15 January'],
  ['US', 'January 15'],
  [null, 'January 15'],
])('follows the date order of the region %s', (regionCode, expected) => {
  expect(buildFormats({ regionCode }).formatDayAndMonth(FRIDAY_EVENING)).toBe(expected);
});

test('keeps English words for a system in another language', () => {
  const formats = buildFormats({ languageTag: 'de-DE', regionCode: 'DE' });

  expect(formats.formatLongDate(FRIDAY_EVENING)).toMatch(/^Friday,? 15\.? January$/);
});

test.each([
  ['2027-01-08', /^Fri,? 8 Jan$/],
  ['2027-01-09', /^Yesterday$/],
  ['2027-01-10', /^Today$/],
  ['2027-01-11', /^Tomorrow$/],
  ['2027-01-16', /^Sat$/],
  ['2027-01-17', /^Sun,? 17 Jan$/],
  ['2028-02-01', /^1 Feb 2028$/],
])('on Sunday 10 January, names %s as %s', (day, expected) => {
  expect(buildFormats().formatRelativeDay(new Date(day), new Date())).toMatch(expected);
});

test.each([
  [true, 'Fri 17:00'],
  [false, 'Fri'],
])('with hasClockTime %s, writes a deadline as %s', (hasClockTime, expected) => {
  const deadline = { dueAt: FRIDAY_EVENING.getTime(), hasClockTime };

  expect(buildFormats().formatDeadline(deadline, new Date())).toBe(expected);
});

test('calls the next day "Tomorrow" across a clock change', () => {
  setTimezone('America/New_York');
  const deadline = { dueAt: Date.parse('2027-03-15T00:15:00-04:00'), hasClockTime: true };

  const text = buildFormats().formatDeadline(deadline, new Date('2027-03-14T00:30:00-05:00'));

  expect(text).toBe('Tomorrow 00:15');
});
