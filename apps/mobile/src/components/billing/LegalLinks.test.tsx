import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../testing/renderApp';

const TERMS = { title: 'Terms of Use', url: 'https://example.com/terms' };
const PRIVACY = { title: 'Privacy Policy', url: 'https://example.com/privacy' };
let services;

beforeEach(() => {
  services = createFakeServices();
  services.legalPages.pages = [TERMS, PRIVACY];
});

async function openPaywall() {
  await renderApp({ tab: 'Plan', services });
  await pressControl('See Meantime Pro');
}

test('the Paywall opens the terms', async () => {
  await openPaywall();

  await pressControl('Terms of Use', 'link');

  expect(services.legalPages.openedUrls).toEqual([TERMS.url]);
});

test('Settings opens the privacy policy', async () => {
  await renderApp({ services });
  await pressControl('Settings');

  await pressControl('Privacy Policy', 'link');

  expect(services.legalPages.openedUrls).toEqual([PRIVACY.url]);
});

test('a build without addresses shows no link', async () => {
  services.legalPages.pages = [];

  await openPaywall();

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('a page that cannot be opened is reported with its address', async () => {
  services.legalPages.openPage = jest.fn().mockRejectedValue(new Error('No app opens the URL.'));
  await openPaywall();

  await pressControl('Terms of Use', 'link');

  expect(screen.getByText(`We couldn’t open ${TERMS.url}`)).toBeOnTheScreen();
});
