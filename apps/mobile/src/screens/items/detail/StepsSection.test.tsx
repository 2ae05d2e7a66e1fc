import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildStep } from '../../../../testing/builders';
import { pressControl, typeText } from '../../../../testing/renderApp';
import { renderItemDetail } from '../../../../testing/renderItemDetail';

const item = buildItem();
const steps = [
  buildStep(item, { text: 'Find the can', order: 0 }),
  buildStep(item, { text: 'Fill it', order: 1 }),
];

async function renderSteps() {
  const app = await renderItemDetail(item, { steps });
  return { ...app, getTexts: () => app.getSteps().map(({ text }) => text) };
}

test('adds a user-written step of the usual gap', async () => {
  const { getSteps } = await renderSteps();

  await typeText('Add a step', 'Pour');
  await act(async () => fireEvent(screen.getByLabelText('Add a step'), 'submitEditing'));

  expect(getSteps()[2]).toMatchObject({ text: 'Pour', minutes: 15, aiGenerated: false });
});

test('adds a half-typed step when the app goes to the background', async () => {
  const { services, getTexts } = await renderSteps();
  await typeText('Add a step', 'Pour');

  await act(async () => services.appState.setActive(false));

  expect(getTexts()).toEqual(['Find the can', 'Fill it', 'Pour']);
});

test('saves the text and minutes of a step when its sheet is dismissed', async () => {
  const { getSteps } = await renderSteps();
  await pressControl(/^Step 2:/);

  await typeText('Step', 'Fill it up');
  await pressControl('2 min', 'radio');
  await pressControl('Close');

  expect(getSteps()[1]).toMatchObject({ text: 'Fill it up', minutes: 2 });
});

test('moves a step with a button', async () => {
  const { getTexts } = await renderSteps();
  await pressControl(/^Step 2:/);

  await pressControl('Move up');

  expect(getTexts()).toEqual(['Fill it', 'Find the can']);
});

test('moves a step with a screen reader action', async () => {
  const { getTexts } = await renderSteps();

  await act(async () =>
    fireEvent(screen.getByRole('button', { name: /^Step 1:/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );

  expect(getTexts()).toEqual(['Fill it', 'Find the can']);
});

test('deletes a step', async () => {
  const { getTexts } = await renderSteps();
  await pressControl(/^Step 1:/);

  await pressControl('Delete step');

  expect(getTexts()).toEqual(['Fill it']);
});

test('restores a deleted step to its position on Undo', async () => {
  const { getTexts } = await renderSteps();
  await pressControl(/^Step 1:/);
  await pressControl('Delete step');

  await pressControl('Undo');

  expect(getTexts()).toEqual(['Find the can', 'Fill it']);
});

test('offers to mark the item done after its last step', async () => {
  const { getItem } = await renderSteps();
  await pressControl('Step done: Find the can', 'checkbox');
  await pressControl('Step done: Fill it', 'checkbox');
  expect(screen.getByRole('heading', { name: 'Mark item done?' })).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Mark done' }).at(-1)),
  );

  expect(getItem().status).toBe('done');
});

describe('Regenerate steps', () => {
  test('is busy while the request is in flight', async () => {
    const { services } = await renderSteps();
    services.api.suggestSteps = () => new Promise(() => {});

    await pressControl('Regenerate steps');

    expect(screen.getByRole('button', { name: 'Regenerate steps' })).toBeBusy();
  });

  test('says that it needs a connection when offline', async () => {
    const { services } = await renderSteps();
    await act(async () => services.connectivity.setConnected(false));

    await pressControl('Regenerate steps');

    expect(screen.getByText('New steps need a connection')).toBeOnTheScreen();
  });

  test('stops asking for a connection once it is back', async () => {
    const { services } = await renderSteps();
    await act(async () => services.connectivity.setConnected(false));
    await pressControl('Regenerate steps');

    await act(async () => services.connectivity.setConnected(true));

    expect(screen.queryByText('New steps need a connection')).not.toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { services, getTexts } = await renderSteps();
    await pressControl('Regenerate steps');
    services.api.suggestSteps = async () => ({ steps: [{ text: 'Use the hose', minutes: 5 }] });

    await pressControl(/^We couldn’t write new steps/);

    expect(getTexts()).toEqual(['Use the hose']);
  });
});
