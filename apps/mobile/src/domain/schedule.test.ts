import { buildDeadlineFields } from './deadlines';
import { clearDeadline, getActivePostponement, setDeadline } from './schedule';
import { buildItem } from '../../testing/builders';

const now = new Date(2027, 0, 10, 10);
const appointment = buildItem({
  ...buildDeadlineFields('2027-01-14', '15:00'),
  postponedUntil: '2027-01-14',
  reminder: '1h',
});
const waitingTask = buildItem({
  ...buildDeadlineFields('2027-01-29', null),
  postponedUntil: '2027-01-20',
});

test('moves the not-before date of an appointment with its deadline', () => {
  expect(setDeadline(appointment, '2027-01-21', '15:00', now).postponedUntil).toBe('2027-01-21');
});

test('drops the not-before date of an appointment that moves to today', () => {
  expect(setDeadline(appointment, '2027-01-10', '15:00', now).postponedUntil).toBeNull();
});

test('moves the not-before date of an appointment that moves to an earlier day', () => {
  expect(setDeadline(appointment, '2027-01-12', '15:00', now).postponedUntil).toBe('2027-01-12');
});

test.each([
  ['tomorrow’s appointment', '2027-01-11', '15:00'],
  ['today’s appointment', '2027-01-10', '15:00'],
  ['a missed appointment', '2027-01-08', '15:00'],
  ['a task that is set for a later day', '2027-01-12', null],
])('moves the not-before date of %s with its deadline', (_name, day, clockTime) => {
  const item = buildItem({ ...buildDeadlineFields(day, clockTime), postponedUntil: day });

  expect(setDeadline(item, '2027-02-01', clockTime, now).postponedUntil).toBe('2027-02-01');
});

test('does not hide an item postponed to tomorrow until a later deadline', () => {
  const item = buildItem({
    ...buildDeadlineFields('2027-01-11', null),
    postponedUntil: '2027-01-11',
  });

  expect(setDeadline(item, '2027-02-01', null, now).postponedUntil).toBe('2027-01-11');
});

test('does not renew the expired not-before date of a task with no clock time', () => {
  const item = buildItem({
    ...buildDeadlineFields('2027-01-10', null),
    postponedUntil: '2027-01-10',
  });

  expect(setDeadline(item, '2027-02-01', null, now).postponedUntil).toBeNull();
});

test('keeps a not-before date that is earlier than the new deadline', () => {
  expect(setDeadline(waitingTask, '2027-01-25', null, now).postponedUntil).toBe('2027-01-20');
});

test('never leaves the not-before date after the deadline', () => {
  expect(setDeadline(waitingTask, '2027-01-15', null, now).postponedUntil).toBe('2027-01-15');
});

test('keeps the reminder when the deadline moves', () => {
  expect(setDeadline(appointment, '2027-01-21', '09:00', now).reminder).toBe('1h');
});

test('turns the reminder off when the time is removed', () => {
  expect(setDeadline(appointment, '2027-01-14', null, now).reminder).toBe('none');
});

test('clears the reminder and the not-before date of an appointment with its deadline', () => {
  expect(clearDeadline(appointment)).toEqual({
    deadline: null,
    deadlineDate: null,
    reminder: 'none',
    postponedUntil: null,
  });
});

test('keeps an independent not-before date when the deadline is cleared', () => {
  expect(clearDeadline(waitingTask).postponedUntil).toBe('2027-01-20');
});

test('ends a postponement on its day', () => {
  expect(getActivePostponement({ postponedUntil: '2027-01-10' }, now)).toBeNull();
});
