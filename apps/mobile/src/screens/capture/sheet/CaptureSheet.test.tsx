import { act, screen, within } from '@testing-library/react-native';

import {
  buildCapture,
  buildCategory,
  buildItem,
  buildPlace,
  buildProposal,
  buildSortResult,
} from '../../../../testing/builders';
import { pressControl, renderApp, restartApp, typeText } from '../../../../testing/renderApp';
import { CAPTURE_LINK } from '../../../domain/links';
import type { Proposal, RecordBatch } from '../../../domain/records';
import { selectItems } from '../../../store/selectors/records';

const project = buildProposal({ kind: 'project', title: 'Plan garden' });
const task = buildProposal({ title: 'Buy seeds', parentId: project.id });

/** Opens a result that another device asked for. */
async function openReview(
  proposals: Proposal[],
  records: RecordBatch = {},
  rawText = 'plan garden',
) {
  const capture = buildCapture({ state: 'sorting', rawText });
  const sortResults = [buildSortResult(capture, proposals)];
  const app = await renderApp({ records: { ...records, captures: [capture], sortResults } });
  await pressControl(/1 capture ready to review/);
  return { ...app, getItems: () => selectItems(app.store.getState()) };
}

async function renameProposal(title: string, newTitle: string) {
  await pressControl(`Edit ${title}`);
  await typeText('Title', newTitle);
  await pressControl('Done');
}

test('a row shows everything that the sorter decided', async () => {
  const category = buildCategory({ name: 'Errands' });
  const place = buildPlace({ name: 'Town' });
  const proposal = {
    ...task,
    categoryId: category.id,
    placeId: place.id,
    priority: 2,
    deadline: '2027-01-15T23:59:00Z',
    deadlineDate: '2027-01-15',
  };

  await openReview([project, proposal], { categories: [category], places: [place] });

  const row = within(screen.getByLabelText('Buy seeds'));
  const facts = ['Task', 'Errands', 'P2', 'Fri 15 Jan', 'Low energy', 'Town'];
  for (const text of [...facts, 'Part of Plan garden', 'Fill the watering can', '10 min']) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
});

test('marks a proposal that is already on the open list', async () => {
  const item = buildItem();

  await openReview([buildProposal({ duplicateOfId: item.id })], { items: [item] });

  expect(screen.getByText('Already on your list')).toBeOnTheScreen();
});

test('does not mark a proposal whose twin is done', async () => {
  const item = buildItem({ status: 'done' });

  await openReview([buildProposal({ duplicateOfId: item.id })], { items: [item] });

  expect(screen.queryByText('Already on your list')).not.toBeOnTheScreen();
});

test('saves an edited title', async () => {
  const { getItems } = await openReview([project]);
  await renameProposal('Plan garden', 'Plan the roof garden');

  await pressControl('Save all');

  expect(getItems()).toMatchObject([{ title: 'Plan the roof garden' }]);
});

test('keeps an edit across a dismissed sheet and a restart', async () => {
  const app = await openReview([project]);
  await renameProposal('Plan garden', 'Plan the roof garden');
  await pressControl('Close');

  await restartApp(app);
  await pressControl(/1 capture ready to review/);

  expect(screen.getByText('Plan the roof garden')).toBeOnTheScreen();
});

test('removing a parent unlinks its child', async () => {
  await openReview([project, task]);

  await pressControl('Remove Plan garden');

  expect(screen.queryByText('Part of Plan garden')).not.toBeOnTheScreen();
});

test('Undo brings back a removed parent and its link', async () => {
  await openReview([project, task]);
  await pressControl('Remove Plan garden');

  await pressControl('Undo');

  expect(screen.getByText('Part of Plan garden')).toBeOnTheScreen();
});

test('offers nothing to save once every row is removed', async () => {
  await openReview([project]);

  await pressControl('Remove Plan garden');

  expect(screen.queryByRole('button', { name: 'Save all' })).not.toBeOnTheScreen();
});

test('brings every removed row back at once', async () => {
  await openReview([project, task]);
  await pressControl('Remove Plan garden');
  await pressControl('Remove Buy seeds');

  await pressControl('Bring it all back');

  expect(screen.getByRole('heading', { name: 'Sorted into 2' })).toBeOnTheScreen();
});

test('saves the reminder that was set on a dated proposal', async () => {
  const { getItems } = await openReview([{ ...project, deadline: '2027-01-14T15:00:00Z' }]);
  await pressControl('Set a reminder for Plan garden');
  await pressControl('1 hour before', 'radio');
  await pressControl('Done');

  await pressControl('Save all');

  expect(getItems()).toMatchObject([{ reminder: '1h' }]);
});

describe('a capture that asks for a reminder', () => {
  const datedProposal = { ...project, deadline: '2027-01-10T18:00:00Z' };
  const rawText = 'Remind me at 6pm to plan garden';

  test('says that none is set yet', async () => {
    await openReview([datedProposal], {}, rawText);

    expect(screen.getByText('No reminder is set yet')).toBeOnTheScreen();
  });

  test('drops the notice once one is set', async () => {
    await openReview([datedProposal], {}, rawText);

    await pressControl('Set a reminder for Plan garden');
    await pressControl('At time', 'radio');
    await pressControl('Done');

    expect(screen.queryByText('No reminder is set yet')).not.toBeOnTheScreen();
  });
});

test('the toast after "Save all" leads to Pick', async () => {
  await openReview([project, task]);
  await pressControl('Save all');

  await pressControl('Pick one');

  expect(screen.getByRole('tab', { name: 'Pick' })).toBeSelected();
});

test('renders only the first rows of 100 proposals, and saves them all', async () => {
  const { getItems } = await openReview(Array.from({ length: 100 }, () => buildProposal()));
  const renderedCount = screen.getAllByLabelText('Water the plants').length;

  await pressControl('Save all');

  expect(renderedCount).toBeLessThan(20);
  expect(getItems()).toHaveLength(100);
});

test('the tile’s link closes an open editor before the review below it', async () => {
  const { services } = await openReview([project]);
  await pressControl('Edit Plan garden');

  await act(async () => services.links.openUrl(CAPTURE_LINK));

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  expect(screen.getByText('Sorted into 1')).toBeOnTheScreen();
});
