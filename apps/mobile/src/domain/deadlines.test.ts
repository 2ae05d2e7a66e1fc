import { toDayKey } from './calendar';
import { buildDeadlineFields, getUrgency, getUrgencyBounds, resolveDeadline } from './deadlines';
import { setTimezone } from '../../testing/timezone';

function getUrgencyAt(deadline, now) {
  const resolved = resolveDeadline({ deadline, deadlineDate: null });
  return getUrgency(resolved, getUrgencyBounds(new Date(now)));
}

test.each([
  ['2027-01-10T10:00:00Z', 'overdue'],
  ['2027-01-10T10:01:00Z', 'today'],
  ['2027-01-10T23:59:00Z', 'today'],
  ['2027-01-11T00:00:00Z', 'soon'],
  ['2027-01-13T23:59:00Z', 'soon'],
  ['2027-01-14T00:00:00Z', 'none'],
])('at 10:00 on 10 January, a deadline at %s has the urgency %s', (deadline, expected) => {
  expect(getUrgencyAt(deadline, '2027-01-10T10:00:00Z')).toBe(expected);
});

test('a deadline with no time is still due today in the last minute of its day', () => {
  const deadline = resolveDeadline(buildDeadlineFields('2027-01-10', null));

  expect(getUrgency(deadline, getUrgencyBounds(new Date('2027-01-10T23:59:30Z')))).toBe('today');
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  '"by Friday", saved in London, is still Friday in %s',
  (timezone) => {
    setTimezone('Europe/London');
    const fields = buildDeadlineFields('2027-01-15', null);

    setTimezone(timezone);

    expect(toDayKey(new Date(resolveDeadline(fields).dueAt))).toBe('2027-01-15');
  },
);

test('a deadline with a time keeps its instant after travel', () => {
  setTimezone('Europe/London');
  const fields = buildDeadlineFields('2027-01-15', '17:00');

  setTimezone('Asia/Tokyo');

  expect(new Date(resolveDeadline(fields).dueAt)).toEqual(new Date('2027-01-15T17:00:00Z'));
});

describe('across a clock change', () => {
  test.each([
    ['2027-03-14T23:30:00-04:00', '2027-03-14T00:30:00-05:00', 'today'],
    ['2027-03-15T00:30:00-04:00', '2027-03-14T00:30:00-05:00', 'soon'],
    ['2027-11-07T23:30:00-05:00', '2027-11-07T00:30:00-04:00', 'today'],
    ['2027-11-08T00:00:00-05:00', '2027-11-07T00:30:00-04:00', 'soon'],
  ])('in New York, a deadline at %s seen at %s is %s', (deadline, now, expected) => {
    setTimezone('America/New_York');

    expect(getUrgencyAt(deadline, now)).toBe(expected);
  });

  test('a 25-hour day ends at its own midnight', () => {
    setTimezone('America/New_York');

    const { dueAt } = resolveDeadline(buildDeadlineFields('2027-11-07', null));

    expect(new Date(dueAt)).toEqual(new Date('2027-11-07T23:59:59.999-05:00'));
  });

  test('a day ends correctly where the next one has no midnight', () => {
    setTimezone('America/Santiago');

    const { dueAt } = resolveDeadline(buildDeadlineFields('2027-09-04', null));

    expect(new Date(dueAt)).toEqual(new Date('2027-09-04T23:59:59.999-04:00'));
  });

  test('a time that the change skips becomes the hour after it', () => {
    setTimezone('America/New_York');

    const { deadline } = buildDeadlineFields('2027-03-14', '02:30');

    expect(new Date(deadline)).toEqual(new Date('2027-03-14T03:30:00-04:00'));
  });
});
