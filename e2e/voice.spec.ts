/** Chromium's fake microphone plays fixtures/speech.wav, and the real transcriber hears it. */
import { getTextBox, holdMicrophone, waitForRecordedSeconds } from './support/capture';
import { expect, pressButton, restartApp, startApp, test } from './support/fixtures';

/** The speech ends after 7 seconds. On a busy machine, the fake microphone can play it slower. */
const RECORDING_SECONDS = 12;
const TRANSCRIPTION_TIMEOUT = { timeout: 120_000 };

test.use({ permissions: ['microphone'] });

test('held speech becomes a transcript and then sorted items', async ({ page }) => {
  await startApp(page);

  await holdMicrophone(page);
  await waitForRecordedSeconds(page, RECORDING_SECONDS);
  await page.mouse.up();
  await expect(getTextBox(page)).toHaveValue(/electricity bill/i, TRANSCRIPTION_TIMEOUT);
  await pressButton(page, 'Sort');

  await expect(page.getByRole('group', { name: /dentist/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /electricity bill/ })).toBeVisible();
});

test('a recording whose upload failed survives a reload and is transcribed', async ({ page }) => {
  await startApp(page);
  await page.route('**/ai/transcribe', (route) => route.abort());
  await pressButton(page, 'Record');
  await waitForRecordedSeconds(page, RECORDING_SECONDS);
  await pressButton(page, 'Finish recording');
  await expect(page.getByText('1 recording waiting')).toBeVisible();

  await page.unroute('**/ai/transcribe');
  await restartApp(page);

  await expect(getTextBox(page)).toHaveValue(/electricity bill/i, TRANSCRIPTION_TIMEOUT);
});

test('sliding left cancels a held recording', async ({ page }) => {
  await startApp(page);
  const { x, y } = await holdMicrophone(page);

  await page.mouse.move(x - 120, y, { steps: 6 });
  await expect(page.getByText('Let go to cancel')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText('Hold to talk')).toBeVisible();
  await expect(page.getByText('Turning it into text…')).toBeHidden();
});

test('the armed microphone records on one key press', async ({ page }) => {
  await startApp(page);
  await restartApp(page, '/capture?mic=armed');
  await expect(page.getByText('Ready. Tap to talk')).toBeVisible();

  await page.getByRole('button', { name: 'Record', exact: true }).press('Enter');

  await expect(page.getByText('Listening…')).toBeVisible();
});
