import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildItem, buildPlace, buildStep } from '../../../../testing/builders';
import { advanceTime, pressControl, restartApp, typeText } from '../../../../testing/renderApp';
import { renderItemDetail } from '../../../../testing/renderItemDetail';
import { selectItem, selectItems, selectPlaces } from '../../../store/selectors/records';
import { syncNow } from '../../../store/sync/syncNow';
import { SAVE_DELAY_MS } from '../saveDelay';

const item = buildItem({ title: 'Water the plants' });

/** Another device edits the item, later than any edit of this one, and this device pulls. */
async function pullChanges({ store, services }, changes) {
  await advanceTime(10);
  await act(async () => {
    const updatedAt = new Date().toISOString();
    services.api.account.storeRecords({ items: [{ ...item, ...changes, updatedAt }] });
    await store.dispatch(syncNow());
  });
}

describe('typing', () => {
  test('saves once, after a pause', async () => {
    const { store, getItem } = await renderItemDetail(item);
    const savedNotes = new Set();
    store.subscribe(() => savedNotes.add(getItem().notes));

    for (const text of ['F', 'Fe', 'Fern']) await typeText('Notes', text);
    await advanceTime(SAVE_DELAY_MS);

    expect([...savedNotes].filter(Boolean)).toEqual(['Fern']);
  });

  test('keeps a trailing space in the field after the title is saved', async () => {
    await renderItemDetail(item);

    await typeText('Title', 'Water the ');
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByLabelText('Title').props.value).toBe('Water the ');
  });

  test('restores the title when the field is left empty', async () => {
    await renderItemDetail(item);
    await typeText('Title', '  ');

    await act(async () => fireEvent(screen.getByLabelText('Title'), 'blur'));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water the plants');
  });

  test('saves at once when the app goes to the background', async () => {
    const { services, getItem } = await renderItemDetail(item);
    await typeText('Notes', 'Not the cactus');

    await act(async () => services.appState.setActive(false));

    expect(getItem().notes).toBe('Not the cactus');
  });

  test('keeps the text across a restart', async () => {
    const app = await renderItemDetail(item);
    await typeText('Notes', 'Not the cactus');

    const { store } = await restartApp(app);

    expect(selectItem(store.getState(), item.id).notes).toBe('Not the cactus');
  });

  test('keeps the typed text during a pull, while untouched fields take the pulled values', async () => {
    const app = await renderItemDetail(item);
    await typeText('Notes', 'Typed here');

    await pullChanges(app, { title: 'Pulled title', notes: 'Pulled notes', priority: 1 });
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pulled title');
    expect(app.getItem()).toMatchObject({
      title: 'Pulled title',
      notes: 'Typed here',
      priority: 1,
    });
  });

  test('saves the typed text again when a pull has replaced it between two words', async () => {
    const app = await renderItemDetail(item);
    await typeText('Notes', 'Typed here');
    await advanceTime(SAVE_DELAY_MS);
    await pullChanges(app, { priority: 1 });

    await act(async () => fireEvent(screen.getByLabelText('Notes'), 'blur'));

    expect(app.getItem()).toMatchObject({ notes: 'Typed here', priority: 1 });
  });
});

describe('fields', () => {
  const category = buildCategory({ name: 'Garden' });
  const place = buildPlace({ name: 'Allotment' });
  const project = buildItem({ title: 'Plan garden', kind: 'project' });

  test.each([
    ['Project', { kind: 'project' }],
    ['P1, Urgent', { priority: 1 }],
  ])('saves the choice %s', async (option, expectedFields) => {
    const { getItem } = await renderItemDetail(item);

    await pressControl(option, 'radio');

    expect(getItem()).toMatchObject(expectedFields);
  });

  test.each([
    [/^Category,/, 'Garden', { categoryId: category.id }],
    [/^Takes about/, '45 min', { estimatedMinutes: 45 }],
    [/^Energy/, /Needs you at your best/, { energy: 'high' }],
    [/^Place,/, 'Allotment', { placeId: place.id }],
    [/^Part of/, /^Plan garden/, { parentId: project.id }],
  ])('saves the choice from the sheet of %s', async (row, option, expectedFields) => {
    const records = { categories: [category], places: [place], items: [project] };
    const { getItem } = await renderItemDetail(item, records);

    await pressControl(row);
    await pressControl(option, 'radio');

    expect(getItem()).toMatchObject(expectedFields);
  });

  test('explains an estimate that is out of range', async () => {
    await renderItemDetail(item);
    await pressControl(/^Takes about/);

    await typeText('Minutes', '0');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter whole minutes, from 1 to/);
  });
});

describe('projects, goals and ideas', () => {
  const project = buildItem({ title: 'Plan garden', kind: 'project' });
  const child = buildItem({ title: 'Buy seeds', parentId: project.id });

  test('counts the progress of the children that are not archived', async () => {
    const others = (['done', 'archived'] as const).map((status) =>
      buildItem({ status, parentId: project.id }),
    );

    await renderItemDetail(project, { items: [child, ...others] });

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('unlinks the children of a deleted project', async () => {
    const { getItem } = await renderItemDetail(project, { items: [child] });

    await pressControl('Delete');
    await pressControl('Delete project');

    expect(getItem()).toBeUndefined();
    expect(getItem(child.id).parentId).toBeNull();
  });

  test('links the children again when the deletion is undone', async () => {
    const { getItem } = await renderItemDetail(project, { items: [child] });
    await pressControl('Delete');
    await pressControl('Delete project');

    await pressControl('Undo');

    expect(getItem(getItem(child.id).parentId).title).toBe('Plan garden');
  });

  test('makes the next step of a goal a task that is part of the goal', async () => {
    const goal = buildItem({ title: 'Learn Spanish', kind: 'goal' });
    const step = buildStep(goal, { text: 'Do the first lesson', minutes: 12 });
    const { store } = await renderItemDetail(goal, { steps: [step] });

    await pressControl('Make this step a task');

    expect(selectItems(store.getState()).find(({ kind }) => kind === 'task')).toMatchObject({
      title: 'Do the first lesson',
      estimatedMinutes: 12,
      parentId: goal.id,
    });
  });
});

describe('status', () => {
  test('keeps the item when the deletion is cancelled', async () => {
    const { getItem } = await renderItemDetail(item);

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(getItem()).toBeDefined();
  });

  test('archives the item and names it in the toast', async () => {
    const { getItem } = await renderItemDetail(item);

    await pressControl('Archive');

    expect(getItem().status).toBe('archived');
    expect(screen.getByText('“Water the plants” archived')).toBeOnTheScreen();
  });

  test('reopens a done item', async () => {
    const { getItem } = await renderItemDetail(item);
    await pressControl('Mark done');

    await pressControl('Reopen');

    expect(getItem().status).toBe('open');
  });

  test('restores an item that was deleted elsewhere, with the text being typed', async () => {
    const app = await renderItemDetail(item);
    await typeText('Notes', 'Typed here');
    await pullChanges(app, { deletedAt: new Date().toISOString() });

    await pressControl('Restore it');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here');
  });
});

test('ties the item to a place that is added from its Place row', async () => {
  const { store, services, getItem } = await renderItemDetail(item);
  services.location.fix = { lat: 48.85, lng: 2.35, accuracyM: 12 };
  await pressControl('Place, Anywhere');

  await pressControl('Add a place');
  await typeText('Name', 'Allotment');
  await pressControl('Save place');

  expect(selectPlaces(store.getState())).toMatchObject([
    { id: getItem().placeId, name: 'Allotment' },
  ]);
});

test('states the deadline under the title', async () => {
  await renderItemDetail({ ...item, deadlineDate: '2027-01-11' });

  expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
});

test('does not call a finished item overdue', async () => {
  await renderItemDetail({ ...item, deadlineDate: '2027-01-09' });

  await pressControl('Mark done');

  expect(screen.queryByText(/Overdue/)).not.toBeOnTheScreen();
});
