import { act, screen } from '@testing-library/react-native';

import { getTextBox } from '../../../../testing/capture';
import { pressControl, renderApp } from '../../../../testing/renderApp';

const TRANSCRIPT = 'Call the dentist.';
const READY_MESSAGE = 'Your recording is ready to sort';

/** Returns the function that ends the recording's transcription with a text. */
async function startTranscription() {
  const { services } = await renderApp();
  let resolveRequest;
  services.api.transcribeAudio = () => new Promise((resolve) => (resolveRequest = resolve));
  await pressControl('Record');
  await pressControl('Finish recording');
  return (text) => act(async () => resolveRequest({ text }));
}

test('reports a transcript that arrives on another tab', async () => {
  const finishTranscription = await startTranscription();
  await pressControl('Today', 'tab');

  await finishTranscription(TRANSCRIPT);

  expect(screen.getByText(READY_MESSAGE)).toBeOnTheScreen();
});

test('reports a silent recording on another tab', async () => {
  const finishTranscription = await startTranscription();
  await pressControl('Today', 'tab');

  await finishTranscription('');

  expect(screen.getByText('We got no words from your recording')).toBeOnTheScreen();
});

test('leads from Settings to the transcript', async () => {
  const finishTranscription = await startTranscription();
  await pressControl('Settings');
  await finishTranscription(TRANSCRIPT);

  await pressControl('Open');

  expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
});

test('does not report a transcript that arrives on Capture', async () => {
  const finishTranscription = await startTranscription();

  await finishTranscription(TRANSCRIPT);

  expect(screen.queryByText(READY_MESSAGE)).not.toBeOnTheScreen();
});

test('does not report a transcript after the user has returned to Capture', async () => {
  const finishTranscription = await startTranscription();
  await pressControl('Today', 'tab');
  await pressControl('Capture', 'tab');

  await finishTranscription(TRANSCRIPT);

  expect(screen.queryByText(READY_MESSAGE)).not.toBeOnTheScreen();
});
