import { buildItem } from '../../../testing/builders';
import { rankRecords } from '../../../testing/rankRecords';
import { setTimezone } from '../../../testing/timezone';

beforeEach(() => setTimezone('America/New_York'));

test.each([
  ['2027-03-12T00:10:00-05:00', '2027-03-15T23:30:00-04:00', 20],
  ['2027-03-12T23:50:00-05:00', '2027-03-16T00:30:00-04:00', 0],
  ['2027-11-05T00:10:00-04:00', '2027-11-08T23:30:00-05:00', 20],
  ['2027-11-05T23:50:00-04:00', '2027-11-09T00:00:00-05:00', 0],
])('"within 3 days" of %s, across a clock change, gives %s %i points', (now, deadline, points) => {
  const { candidates } = rankRecords({ items: [buildItem({ deadline })] }, { now: new Date(now) });

  expect(candidates[0].scoreTerms.urgency).toBe(points);
});

test('a postponement ends at local midnight, not at midnight UTC', () => {
  const item = buildItem({ postponedUntil: '2027-01-11' });

  const ranking = rankRecords({ items: [item] }, { now: new Date('2027-01-10T22:00:00-05:00') });

  expect(ranking.candidates).toEqual([]);
});
