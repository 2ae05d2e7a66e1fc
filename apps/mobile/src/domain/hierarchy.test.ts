import { getParentCandidates } from './hierarchy';
import { buildItem } from '../../testing/builders';

test('offers only projects and goals as parents', () => {
  const [task, project, goal, idea] = (['task', 'project', 'goal', 'idea'] as const).map((kind) =>
    buildItem({ kind }),
  );

  expect(getParentCandidates('new', [task, project, goal, idea])).toEqual([project, goal]);
});

test('does not offer the item itself or anything below it', () => {
  const goal = buildItem({ kind: 'goal' });
  const child = buildItem({ kind: 'task', parentId: goal.id });
  const grandchild = buildItem({ kind: 'project', parentId: child.id });

  expect(getParentCandidates(goal.id, [grandchild, child, goal])).toEqual([]);
});

test('terminates on a cycle that two devices made', () => {
  const first = buildItem({ id: 'first', kind: 'project', parentId: 'second' });
  const second = buildItem({ id: 'second', kind: 'project', parentId: 'first' });
  const other = buildItem({ kind: 'goal' });

  expect(getParentCandidates(first.id, [first, second, other])).toEqual([other]);
});
