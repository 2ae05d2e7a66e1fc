import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCapture, buildItem, buildProposal } from '../../../testing/builders';
import { getTextBox, sortText, typeDraft } from '../../../testing/capture';
import { advanceTime, pressControl, renderApp, restartApp } from '../../../testing/renderApp';
import { stubSorter } from '../../../testing/stubSorter';
import { ApiError } from '../../services/apiErrors';
import { selectCaptureEntries } from '../../store/selectors/captures';
import { selectItems } from '../../store/selectors/records';

const getItemTitles = (store) => selectItems(store.getState()).map(({ title }) => title);

function renderWithSortsUsed(sortsUsed: number) {
  const services = createFakeServices();
  services.api.account.usage.sortsUsed = sortsUsed;
  return renderApp({ services });
}

describe('the text box', () => {
  test('keeps its text across a restart', async () => {
    const app = await renderApp();
    await typeDraft('call the dentist');

    await restartApp(app);

    expect(getTextBox()).toHaveDisplayValue('call the dentist');
  });

  test('asks for text when Sort is pressed without any', async () => {
    await renderApp();

    await sortText('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Type or say something first.');
  });

  test('keeps all of 5,001 characters and names the limit', async () => {
    await renderApp();

    await sortText('a'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/5,001 of 5,000 characters/);
    expect(getTextBox()).toHaveDisplayValue('a'.repeat(5001));
  });

  test('takes the microphone’s space while the keyboard is open', async () => {
    await renderApp();
    const event = { endCoordinates: { screenX: 0, screenY: 315, width: 320, height: 253 } };

    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', event);
      DeviceEventEmitter.emit('keyboardDidShow', event);
    });

    expect(screen.queryByRole('button', { name: 'Record' })).not.toBeOnTheScreen();
  });

  test('gets cleared text back with Undo', async () => {
    await renderApp();
    await typeDraft('call the dentist');
    await pressControl('Clear');

    await pressControl('Undo');

    expect(getTextBox()).toHaveDisplayValue('call the dentist');
  });
});

describe('a capture that is not sorted', () => {
  test('shows that it is being sorted until the server answers', async () => {
    const { services } = await renderApp();
    services.api.sortCapture = () => new Promise(() => {});

    await sortText('water the plants');

    expect(screen.getByRole('heading', { name: 'Sorting…' })).toBeOnTheScreen();
  });

  test('says so when the sorter finds nothing', async () => {
    const { services } = await renderApp();
    stubSorter(services, []);

    await sortText('what a day');

    expect(screen.getByRole('heading', { name: 'Nothing to sort' })).toBeOnTheScreen();
  });

  test('names the cause when the server refuses the sort', async () => {
    const { services } = await renderApp();
    services.api.sortCapture = jest.fn().mockRejectedValue(new ApiError('rate_limited'));

    await sortText('water the plants');

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  test('is sorted by Retry after a failure', async () => {
    const { services } = await renderApp();
    await sortText('water the plants');
    stubSorter(services, [buildProposal()]);

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Sorted into 1' })).toBeOnTheScreen();
  });

  test('returns to the text box for editing', async () => {
    const { store } = await renderApp();
    await sortText('water the plants');

    await pressControl('Edit the text');

    expect(getTextBox()).toHaveDisplayValue('water the plants');
    expect(selectCaptureEntries(store.getState())).toEqual([]);
  });

  test('comes back when its discarding is undone', async () => {
    await renderApp();
    await sortText('water the plants');
    await pressControl('Discard');

    await pressControl('Undo');

    expect(screen.getByText('1 capture not sorted')).toBeOnTheScreen();
  });

  test('waits while the device is offline', async () => {
    const { services } = await renderApp();
    await act(async () => services.connectivity.setConnected(false));

    await sortText('water the plants');

    expect(screen.getByText('It sorts itself when you’re back online')).toBeOnTheScreen();
  });

  test('can be saved without sorting from the recent captures', async () => {
    const captures = [buildCapture({ rawText: 'buy milk\ncall Ana' })];
    const { store } = await renderApp({ records: { captures } });
    await pressControl('Recent captures');
    await pressControl(/buy milk call Ana”, Waiting/);

    await pressControl('Save without sorting');

    expect(getItemTitles(store)).toEqual(['buy milk', 'call Ana']);
  });

  test('is opened from its notice on Pick', async () => {
    await renderApp({ tab: 'Pick', records: { captures: [buildCapture({ state: 'failed' })] } });

    await pressControl(/1 capture not sorted/);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a capture that the worker sorted', () => {
  async function receiveSortedCapture() {
    const capture = buildCapture();
    const { services } = await renderApp({ records: { captures: [capture] } });
    const items = [buildItem({ captureId: capture.id }), buildItem({ captureId: capture.id })];
    await act(async () =>
      services.api.account.storeRecords({ captures: [{ ...capture, state: 'sorted' }], items }),
    );
    await advanceTime(0);
  }

  test('says how many things arrived', async () => {
    await receiveSortedCapture();

    expect(screen.getByText('2 things sorted and saved')).toBeOnTheScreen();
  });

  test('stops saying so once the user has looked at them', async () => {
    await receiveSortedCapture();

    await pressControl(/2 things sorted and saved/);
    await pressControl('Close');

    expect(screen.queryByText('2 things sorted and saved')).not.toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  test('shows how many sorts are left', async () => {
    await renderWithSortsUsed(6);

    expect(screen.getByText('14 of 20 sorts left')).toBeOnTheScreen();
  });

  test('opens the Paywall when the server refuses the sort', async () => {
    const { services } = await renderApp();
    services.api.sortCapture = jest.fn().mockRejectedValue(new ApiError('sort_limit_reached'));

    await sortText('water the plants');

    expect(await screen.findByRole('heading', { name: 'Meantime Pro' })).toBeOnTheScreen();
  });

  test('keeps the text and makes no AI call once it is reached', async () => {
    const { services, store } = await renderWithSortsUsed(20);
    const sortCapture = stubSorter(services, []);

    await sortText('water the plants');

    expect(sortCapture).not.toHaveBeenCalled();
    expect(store.getState().draft.text).toBe('water the plants');
  });

  test('keeps the text when only the server knows that it is reached', async () => {
    const { services, store } = await renderApp();
    services.api.sortCapture = jest.fn().mockRejectedValue(new ApiError('sort_limit_reached'));

    await sortText('water the plants');

    expect(store.getState().draft.text).toBe('water the plants');
    expect(selectCaptureEntries(store.getState())).toEqual([]);
  });

  test('still saves one plain item for each line', async () => {
    const { store } = await renderWithSortsUsed(20);
    await typeDraft('buy milk\ncall Ana');

    await pressControl('Save without sorting');

    expect(getItemTitles(store)).toEqual(['buy milk', 'call Ana']);
  });
});
