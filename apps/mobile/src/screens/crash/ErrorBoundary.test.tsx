import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../testing/builders';
import { getTextBox, typeDraft } from '../../../testing/capture';
import { pressControl, renderApp } from '../../../testing/renderApp';

/** Opens Today while its locale service throws, and then repairs the service. */
async function crashAndRepair() {
  const { services } = await renderApp({ records: { items: [buildItem()] } });
  await typeDraft('ring the bank');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getLocaleSettings = jest.spyOn(services.locale, 'getLocaleSettings');
  getLocaleSettings.mockImplementation(() => {
    throw new Error('The locale is unavailable.');
  });
  await pressControl('Today', 'tab');
  getLocaleSettings.mockRestore();
  consoleError.mockRestore();
}

test('offers to try again after a rendering error', async () => {
  await crashAndRepair();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('keeps the typed text through a rendering error', async () => {
  await crashAndRepair();

  await pressControl('Try again');

  expect(getTextBox()).toHaveDisplayValue('ring the bank');
});
