import { act, screen } from '@testing-library/react-native';

import { buildItem, buildStep } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { ApiError } from '../../services/apiErrors';
import { selectSteps } from '../../store/selectors/records';

const SHORT_STEPS = { steps: [{ text: 'Short step', minutes: 5 }] };
const items = [buildItem({ priority: 1 }), buildItem({ priority: 2 })];
const longSteps = items.map((item) =>
  buildStep(item, { text: 'Long step', minutes: 15, order: 9 }),
);

async function lowerGap(steps = longSteps) {
  const { store, services } = await renderApp({ records: { items, steps } });
  services.api.suggestSteps = jest.fn().mockResolvedValue(SHORT_STEPS);
  await pressControl('Settings');
  await pressControl(/^Usual gap/);
  await pressControl(/^5 minutes/, 'radio');
  await pressControl('Save');
  const getStepTexts = () =>
    items.flatMap(({ id }) => selectSteps(store.getState(), id).map(({ text }) => text));
  return { ...services, getStepTexts };
}

test('makes no offer for finished and user-written steps', async () => {
  await lowerGap([
    { ...longSteps[0], done: true },
    { ...longSteps[1], aiGenerated: false },
  ]);

  expect(screen.queryByRole('button', { name: /^Resize/ })).not.toBeOnTheScreen();
});

test('replaces the generated steps and keeps the user’s own', async () => {
  const ownStep = buildStep(items[0], { text: 'Own step', minutes: 30, aiGenerated: false });
  const { getStepTexts } = await lowerGap([...longSteps, ownStep]);

  await pressControl('Resize steps');

  expect(getStepTexts()).toEqual(['Own step', 'Short step', 'Short step']);
});

test('asks for the same approach at the new gap', async () => {
  const { api } = await lowerGap();

  await pressControl('Resize steps');

  expect(api.suggestSteps).toHaveBeenCalledWith(
    expect.objectContaining({ usualGapMinutes: 5, replacedSteps: [] }),
  );
});

test('one Undo restores the steps of every item', async () => {
  const { getStepTexts } = await lowerGap();
  await pressControl('Resize steps');

  await pressControl('Undo');

  expect(getStepTexts()).toEqual(['Long step', 'Long step']);
});

test('says that it needs a connection', async () => {
  const { connectivity } = await lowerGap();
  await act(async () => connectivity.setConnected(false));

  await pressControl('Resize steps');

  expect(screen.getByText(/Resizing needs a connection/)).toBeOnTheScreen();
});

test('says how far it got before the rate limit', async () => {
  const { api } = await lowerGap();
  api.suggestSteps
    .mockResolvedValueOnce(SHORT_STEPS)
    .mockRejectedValue(new ApiError('rate_limited'));

  await pressControl('Resize steps');

  expect(screen.getByText('Steps resized for 1 of 2 items')).toBeOnTheScreen();
  expect(screen.getByText(/as many as we can resize at once/)).toBeOnTheScreen();
});

test('carries on after an item that the server cannot handle', async () => {
  const { api, getStepTexts } = await lowerGap();
  api.suggestSteps.mockRejectedValueOnce(new ApiError('sorting_failed'));

  await pressControl('Resize steps');

  expect(getStepTexts()).toEqual(['Long step', 'Short step']);
});

test('Stop ends the run after the current item', async () => {
  const { api, getStepTexts } = await lowerGap();
  let sendResponse;
  api.suggestSteps.mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
  await pressControl('Resize steps');

  await pressControl('Stop');
  await act(async () => sendResponse(SHORT_STEPS));

  expect(getStepTexts()).toEqual(['Short step', 'Long step']);
});

test('"Not now" leaves a row that leads back to the offer', async () => {
  await lowerGap();

  await pressControl('Not now');
  await pressControl('Resize long steps, 2 items');

  expect(screen.getByText(/^2 items have longer steps/)).toBeOnTheScreen();
});
