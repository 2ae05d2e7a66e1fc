import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { MODAL_DISMISSAL_MS } from './ScreenModal';
import { buildCapture, buildItem } from '../../../testing/builders';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';
import { renderItemDetail } from '../../../testing/renderItemDetail';
import { PICK_LINK } from '../../domain/links';

const querySheet = (name: string) =>
  screen.queryByRole('heading', { name, includeHiddenElements: true });

async function closeTwoSheetsAtOnce() {
  await renderApp({ records: { captures: [buildCapture({ rawText: 'buy milk' })] } });
  await pressControl('Recent captures');
  await pressControl(/buy milk”, Waiting/);
  await pressControl('Edit the text');
}

test('an outer sheet stays until the inner one has been dismissed', async () => {
  await closeTwoSheetsAtOnce();

  expect(querySheet('Waiting to be sorted')).not.toBeOnTheScreen();
  expect(querySheet('Recent captures')).toBeOnTheScreen();
});

test('an outer sheet closes after the inner one', async () => {
  await closeTwoSheetsAtOnce();

  await advanceTime(MODAL_DISMISSAL_MS);

  expect(querySheet('Recent captures')).not.toBeOnTheScreen();
});

test('a sheet does not cover the screen that a link opens', async () => {
  const { services } = await renderApp({ tab: 'Items' });
  await pressControl('Add an item');

  await act(async () => services.links.openUrl(PICK_LINK));

  expect(querySheet('New item')).not.toBeOnTheScreen();
});

test('opening a sheet closes the keyboard', async () => {
  await renderItemDetail(buildItem());
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl(/^Category/);

  expect(dismissKeyboard).toHaveBeenCalled();
});
