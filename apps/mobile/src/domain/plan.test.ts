import { findCurrentBlock, getNextMorningTime, getPlanBlocks, getPlanProgress } from './plan';
import { buildDailyPlan, buildItem, buildPlanEntry, buildStep } from '../../testing/builders';

const NOW = new Date(2027, 0, 10, 10);
const item = buildItem();
const step = buildStep(item);

/** Reads a plan whose one entry is `step` against `currentItem` and `currentSteps`. */
function readBlocks(currentItem, currentSteps) {
  const plan = buildDailyPlan({ entries: [buildPlanEntry(item, { stepId: step.id })] });
  return getPlanBlocks(
    plan,
    new Map([[item.id, currentItem]]),
    new Map([[item.id, currentSteps]]),
    NOW,
  );
}

function buildBlock(hour, status = 'open', minutes = 10) {
  return { startAt: new Date(2027, 0, 10, hour), status, minutes };
}

describe('getPlanBlocks', () => {
  test('marks a block done when its step is done', () => {
    expect(readBlocks(item, [{ ...step, done: true }])).toMatchObject([{ status: 'done' }]);
  });

  test('marks a block done when its item is done', () => {
    expect(readBlocks({ ...item, status: 'done' }, [step])).toMatchObject([{ status: 'done' }]);
  });

  test('marks a block postponed when its item waits for a later day', () => {
    const blocks = readBlocks({ ...item, postponedUntil: '2027-01-11' }, [step]);

    expect(blocks).toMatchObject([{ status: 'postponed' }]);
  });

  test('leaves out a deleted item', () => {
    expect(readBlocks({ ...item, deletedAt: NOW.toISOString() }, [step])).toEqual([]);
  });

  test('leaves out an archived item', () => {
    expect(readBlocks({ ...item, status: 'archived' }, [step])).toEqual([]);
  });

  test('replaces a deleted step with the first open one', () => {
    const steps = [buildStep(item, { done: true }), buildStep(item, { text: 'Pour', minutes: 5 })];

    expect(readBlocks(item, steps)).toMatchObject([{ text: 'Pour', minutes: 5, status: 'open' }]);
  });

  test('keeps the replacement of a deleted step once it is done', () => {
    const replacement = buildStep(item, { done: true, updatedAt: NOW.toISOString() });

    const blocks = readBlocks(item, [replacement, buildStep(item)]);

    expect(blocks).toMatchObject([{ stepId: replacement.id, status: 'done' }]);
  });

  test('shows the item itself when all its steps were deleted', () => {
    expect(readBlocks(item, [])).toMatchObject([{ stepId: null, text: item.title }]);
  });
});

describe('findCurrentBlock', () => {
  test('is the first block before any has started', () => {
    const blocks = [buildBlock(11), buildBlock(12)];

    expect(findCurrentBlock(blocks, NOW)).toBe(blocks[0]);
  });

  test('is the open block that started last', () => {
    const blocks = [buildBlock(8), buildBlock(9), buildBlock(12)];

    expect(findCurrentBlock(blocks, NOW)).toBe(blocks[1]);
  });

  test('passes over done and postponed blocks', () => {
    const blocks = [buildBlock(8, 'done'), buildBlock(9, 'postponed'), buildBlock(12)];

    expect(findCurrentBlock(blocks, NOW)).toBe(blocks[2]);
  });
});

describe('getPlanProgress', () => {
  test('does not count postponed blocks', () => {
    const progress = getPlanProgress([buildBlock(8, 'done'), buildBlock(9, 'postponed')]);

    expect(progress).toMatchObject({ totalCount: 1, title: 'All done for today' });
  });

  test('gives the time that remains once a block is done', () => {
    const progress = getPlanProgress([buildBlock(8, 'done'), buildBlock(9, 'open', 75)]);

    expect(progress.detail).toBe('1 to go, about 1 h 15 min');
  });
});

test('the next morning time is tomorrow’s once today’s has come', () => {
  expect(getNextMorningTime(NOW, '10:00')).toEqual(new Date(2027, 0, 11, 10));
});
