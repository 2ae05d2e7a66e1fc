import { buildDeadlineFields } from './deadlines';
import { groupToday, moveToToday, postponeByOneDay } from './today';
import { buildItem } from '../../testing/builders';
import { setTimezone } from '../../testing/timezone';

function buildDueItem(day, clockTime = null, fields = {}) {
  return buildItem({ ...buildDeadlineFields(day, clockTime), ...fields });
}

describe('groupToday', () => {
  test('groups by deadline, and leaves out later and undated items', () => {
    const items = [
      buildDueItem('2027-01-10', '09:00', { id: 'passed' }),
      buildDueItem('2027-01-10', null, { id: 'today' }),
      buildDueItem('2027-01-13', null, { id: 'third day' }),
      buildDueItem('2027-01-14', null, { id: 'fourth day' }),
      buildItem({ id: 'undated' }),
    ];

    expect(groupToday(items, [], new Date())).toEqual({
      overdue: ['passed'],
      today: ['today'],
      soon: ['third day'],
      planned: [],
    });
  });

  test('orders a group by deadline, then by priority', () => {
    const items = [
      buildDueItem('2027-01-10', null, { id: 'low', priority: 4 }),
      buildDueItem('2027-01-10', null, { id: 'urgent', priority: 1 }),
      buildDueItem('2027-01-10', '15:00', { id: 'timed', priority: 4 }),
    ];

    expect(groupToday(items, [], new Date()).today).toEqual(['timed', 'urgent', 'low']);
  });

  test('lists a planned item only under its deadline', () => {
    const items = [buildDueItem('2027-01-11', null, { id: 'dated' }), buildItem({ id: 'undated' })];

    expect(groupToday(items, items, new Date())).toMatchObject({
      soon: ['dated'],
      planned: ['undated'],
    });
  });
});

describe('postponeByOneDay', () => {
  test.each([
    ['2027-01-10', null, '2027-01-11'],
    ['2027-01-10', '17:00', '2027-01-11'],
    ['2027-01-02', '08:00', '2027-01-11'],
    ['2027-01-12', null, '2027-01-13'],
  ])('moves a deadline on %s at %s to %s', (day, clockTime, expectedDay) => {
    expect(postponeByOneDay(buildDueItem(day, clockTime), new Date())).toMatchObject({
      ...buildDeadlineFields(expectedDay, clockTime),
      postponedUntil: '2027-01-11',
    });
  });

  test('gives an undated item no deadline', () => {
    expect(postponeByOneDay(buildItem(), new Date())).toEqual({ postponedUntil: '2027-01-11' });
  });

  test('keeps an appointment out of Pick until its new day', () => {
    const item = buildDueItem('2027-01-12', '15:00', { postponedUntil: '2027-01-12' });

    expect(postponeByOneDay(item, new Date()).postponedUntil).toBe('2027-01-13');
  });

  test('keeps tomorrow’s appointment out of Pick until the day after', () => {
    const item = buildDueItem('2027-01-11', '15:00', { postponedUntil: '2027-01-11' });

    expect(postponeByOneDay(item, new Date()).postponedUntil).toBe('2027-01-12');
  });

  test('keeps the reminder', () => {
    const item = buildDueItem('2027-01-10', '17:00', { reminder: '1h' });

    expect(postponeByOneDay(item, new Date()).reminder).toBe('1h');
  });

  test('in New York, moves 13 March 09:00 to 14 March 09:00', () => {
    setTimezone('America/New_York');
    const item = buildItem({ deadline: '2027-03-13T09:00:00-05:00' });

    const { deadline } = postponeByOneDay(item, new Date('2027-03-13T08:00:00-05:00'));

    expect(new Date(deadline)).toEqual(new Date('2027-03-14T09:00:00-04:00'));
  });
});

describe('moveToToday', () => {
  test.each([
    ['17:00', '17:00'],
    ['08:00', null],
    [null, null],
  ])('at 10:00, turns the time %s into %s', (clockTime, expectedTime) => {
    expect(moveToToday(buildDueItem('2027-01-05', clockTime), new Date())).toMatchObject(
      buildDeadlineFields('2027-01-10', expectedTime),
    );
  });
});
