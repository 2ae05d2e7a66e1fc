import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pressControl, renderApp } from '../../testing/renderApp';
import { CAPTURE_LINK, PICK_LINK } from '../domain/links';

function launchWithLink(url: string, isFirstLaunch = false) {
  const services = createFakeServices();
  services.links.initialUrl = url;
  return renderApp({ services, isFirstLaunch });
}

async function finishSetup() {
  await pressControl('Start');
  await pressControl(/Skip/);
}

function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

describe('the widget’s link', () => {
  test('opens Pick from a cold start', async () => {
    await launchWithLink(PICK_LINK);

    expect(await findSelectedTab('Pick')).toBeOnTheScreen();
  });

  test('opens Pick while the app runs', async () => {
    const { services } = await renderApp();

    await act(async () => services.links.openUrl(PICK_LINK));

    expect(await findSelectedTab('Pick')).toBeOnTheScreen();
  });

  test('returns to the tabs from a screen above them, without stacking a second set', async () => {
    const { services } = await launchWithLink('meantime://settings/places');

    await act(async () => services.links.openUrl(PICK_LINK));

    expect(await findSelectedTab('Pick')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: 'Pick', includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  test('leads through Welcome to Capture before Start has been tapped', async () => {
    await launchWithLink(PICK_LINK, true);

    await finishSetup();

    expect(await findSelectedTab('Capture')).toBeOnTheScreen();
  });
});

describe('the tile’s link', () => {
  const ARMED_HINT = 'Ready. Tap to talk';

  test('opens Capture with the microphone armed while the app runs', async () => {
    const { services } = await renderApp({ tab: 'Items' });

    await act(async () => services.links.openUrl(CAPTURE_LINK));

    expect(await screen.findByText(ARMED_HINT)).toBeOnTheScreen();
  });

  test('arms the microphone after setup when it launched the app before Start', async () => {
    await launchWithLink(CAPTURE_LINK, true);

    await finishSetup();

    expect(await screen.findByText(ARMED_HINT)).toBeOnTheScreen();
  });

  test('arms the microphone after setup when it arrived on Welcome', async () => {
    const { services } = await renderApp({ isFirstLaunch: true });
    await act(async () => services.links.openUrl(CAPTURE_LINK));

    await finishSetup();

    expect(await screen.findByText(ARMED_HINT)).toBeOnTheScreen();
  });
});
