import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildItem } from '../../../testing/builders';
import { pressControl, renderApp, typeText } from '../../../testing/renderApp';
import { selectCategories } from '../../store/selectors/records';

const work = buildCategory({ name: 'Work', colorHex: '#EF4444', sortOrder: 0 });
const home = buildCategory({ name: 'Home', colorHex: '#10B981', sortOrder: 1 });

async function openCategories() {
  const items = [buildItem({ categoryId: work.id })];
  const { store } = await renderApp({ records: { categories: [work, home], items } });
  await pressControl('Settings');
  await pressControl('Categories');
  return () => selectCategories(store.getState());
}

async function addCategory(name) {
  await pressControl('Add category');
  await typeText('Name', name);
  await pressControl('Save');
}

test('adds a category last, with a tidy name and an unused colour', async () => {
  const getCategories = await openCategories();

  await addCategory('  Side   project ');

  expect(getCategories().at(-1)).toMatchObject({ name: 'Side project', colorHex: '#F97316' });
});

test.each([
  ['  ', 'Give this category a name.'],
  ['wörk ', 'You already have a category with this name.'],
])('refuses the name "%s"', async (name, message) => {
  await openCategories();

  await addCategory(name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('renames and recolours a category', async () => {
  const getCategories = await openCategories();

  await pressControl(/^Work/);
  await typeText('Name', 'Office');
  await pressControl('Violet', 'radio');
  await pressControl('Save');

  expect(getCategories()[0]).toMatchObject({ id: work.id, name: 'Office', colorHex: '#8B5CF6' });
});

test('asks before it discards a typed name', async () => {
  await openCategories();
  await pressControl('Add category');
  await typeText('Name', 'Garden');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Garden')).toBeOnTheScreen();
});

test('reorders with the sheet’s buttons', async () => {
  const getCategories = await openCategories();

  await pressControl(/^Work/);
  await pressControl('Move down');

  expect(getCategories()).toMatchObject([{ name: 'Home' }, { name: 'Work' }]);
});

test('reorders with a screen reader’s action', async () => {
  const getCategories = await openCategories();
  const row = screen.getByRole('button', { name: /^Home/ });
  const nativeEvent = { actionName: 'moveUp' };

  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent }));

  expect(getCategories()).toMatchObject([{ name: 'Home' }, { name: 'Work' }]);
});

describe('deletion', () => {
  async function askToDeleteWork() {
    const getCategories = await openCategories();
    await pressControl(/^Work/);
    await pressControl('Delete category');
    return getCategories;
  }

  test('first says what happens to the items', async () => {
    await askToDeleteWork();

    expect(screen.getByText('Its 1 open item will stay, without a category.')).toBeOnTheScreen();
  });

  test('removes the category', async () => {
    const getCategories = await askToDeleteWork();

    await pressControl('Delete');

    expect(getCategories()).toMatchObject([{ name: 'Home' }]);
  });

  test('Undo brings it back with its items', async () => {
    await askToDeleteWork();
    await pressControl('Delete');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Work, 1 open' })).toBeOnTheScreen();
  });
});
