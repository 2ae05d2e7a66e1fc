import type { Route } from '@playwright/test';

import { saveScreenshots, saveWhenShown } from './saveScreenshots';
import {
  buildCapture,
  buildItem,
  buildPlace,
  buildProposal,
} from '../../apps/mobile/testing/builders';
import { getTextBox, holdMicrophone, sortText, waitForRecordedSeconds } from '../support/capture';
import { openTab, pressButton, startApp, test } from '../support/fixtures';

const TEXT = 'email landlord about lease by Friday; learn Spanish; plan garden';
const LONG_TITLE =
  'Ask the building manager whether the deposit for the second parking space can be moved to the new contract before the old one runs out in May';

test('the text box and the result sheet', async ({ page }) => {
  await startApp(page, 30);
  await page.getByText('20 of 20 sorts left').waitFor();
  await saveScreenshots(page, 'capture-first-use');
  await pressButton(page, 'Sort');
  await saveScreenshots(page, 'capture-empty');
  await getTextBox(page).fill('one more thing to remember, '.repeat(180));
  await saveScreenshots(page, 'capture-too-long');

  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/ai/sort', (route) => released.then(() => route.continue()));
  await sortText(page, TEXT);
  await saveScreenshots(page, 'capture-sorting');
  releaseRequest();
  await page.getByText('Sorted into 3').waitFor();
  await saveScreenshots(page, 'capture-result');

  await pressButton(page, /^Set a reminder/);
  await saveScreenshots(page, 'capture-reminder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Edit Learn Spanish');
  await saveScreenshots(page, 'capture-edit');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await getTextBox(page).fill(TEXT);
  await saveScreenshots(page, 'capture-ready');
  await pressButton(page, /ready to review/);
  await pressButton(page, 'Save all');
  await saveScreenshots(page, 'capture-saved');
});

test('a long, a linked and a repeated proposal', async ({ page }) => {
  const account = await startApp(page);
  const item = buildItem();
  const place = buildPlace();
  await account.pushRecords({ items: [item], places: [place] });
  const project = buildProposal({ kind: 'project', title: 'Move flat' });
  const proposals = [
    buildProposal({
      title: LONG_TITLE,
      notes: '020 7946 0123',
      parentId: project.id,
      placeId: place.id,
      priority: 1,
      deadline: new Date(Date.now() + 3 * 86_400_000).toISOString(),
    }),
    buildProposal({ duplicateOfId: item.id }),
    project,
  ];
  await page.route('**/ai/sort', (route) => route.fulfill({ json: { items: proposals } }));
  await sortText(page, 'move flat, ask about the parking deposit, water the plants');
  await page.getByText('Already on your list').waitFor();
  await saveScreenshots(page, 'capture-result-long');

  for (const { title } of proposals) await pressButton(page, `Remove ${title}`);
  await saveScreenshots(page, 'capture-all-removed');
});

test('captures that are not sorted', async ({ page, context }) => {
  const account = await startApp(page);
  await sortText(page, 'ugh, what a day');
  await page.getByText('Nothing to sort', { exact: true }).waitFor();
  await saveScreenshots(page, 'capture-nothing-found');
  await pressButton(page, 'Discard');

  await context.setOffline(true);
  await sortText(page, 'buy stamps; call the plumber about the tap tomorrow');
  await saveScreenshots(page, 'capture-offline');
  await pressButton(page, /capture waiting/);
  await saveScreenshots(page, 'capture-waiting');
  await pressButton(page, 'Close');
  await context.setOffline(false);
  await page.getByText('2 things sorted and saved').waitFor();
  await openTab(page, 'Pick');
  await saveScreenshots(page, 'capture-notice-pick');
  await page
    .getByRole('button', { name: /sorted and saved/ })
    .last()
    .click();
  await saveScreenshots(page, 'capture-arrived');
  await pressButton(page, 'Close');

  await account.pushRecords({ captures: [buildCapture({ state: 'failed', rawText: TEXT })] });
  await pressButton(page, /capture not sorted/);
  await saveScreenshots(page, 'capture-failed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Recent captures');
  await saveScreenshots(page, 'capture-recent');
});

test('over the free limit', async ({ page }) => {
  const account = await startApp(page);
  const request = { text: 'buy milk', timezone: 'Europe/London', usualGapMinutes: 15 };
  for (let count = 0; count < 20; count += 1) await account.sendRequest('/ai/sort', request);
  await page.reload();
  await getTextBox(page).fill(TEXT);
  await page.getByText('No free sorts left').waitFor();
  await saveScreenshots(page, 'capture-limit');
});

test('the microphone without its permission', async ({ page, context }) => {
  await context.grantPermissions([]);
  await startApp(page);
  await page.getByText('The microphone is off').waitFor();
  await saveScreenshots(page, 'voice-denied');
});

test('recording', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await startApp(page);
  await page.goto('/capture?mic=armed');
  await page.getByText('Ready. Tap to talk').waitFor();
  await saveScreenshots(page, 'voice-armed');

  const { x, y } = await holdMicrophone(page);
  await waitForRecordedSeconds(page, 2);
  await saveScreenshots(page, 'voice-holding');
  await page.mouse.move(x - 100, y, { steps: 4 });
  await saveScreenshots(page, 'voice-cancelling');
  await page.mouse.up();

  await page.route('**/ai/transcribe', (route) => route.abort());
  await pressButton(page, 'Record');
  await waitForRecordedSeconds(page, 1);
  await saveScreenshots(page, 'voice-tapped');
  await context.setOffline(true);
  await pressButton(page, 'Finish recording');
  await saveScreenshots(page, 'voice-waiting');

  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/ai/transcribe', (route) =>
    released.then(() => route.fulfill({ json: { text: '' } })),
  );
  await context.setOffline(false);
  await page.getByText('Turning it into text…').waitFor();
  await saveScreenshots(page, 'voice-transcribing');
  releaseRequest();
  await page.getByText('We didn’t hear anything').waitFor();
  await saveScreenshots(page, 'voice-silence');
});

test('a transcript on another tab', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await startApp(page);
  await pressButton(page, 'Record');
  await waitForRecordedSeconds(page, 1);
  const requested = new Promise<Route>((resolve) => void page.route('**/ai/transcribe', resolve));
  await pressButton(page, 'Finish recording');
  await openTab(page, 'Today');
  await (await requested).fulfill({ json: { text: TEXT } });
  await saveWhenShown(page, 'Your recording is ready to sort', 'voice-ready');
});
