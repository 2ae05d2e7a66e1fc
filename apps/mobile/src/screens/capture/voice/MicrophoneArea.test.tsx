import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { getTextBox, typeDraft } from '../../../../testing/capture';
import { advanceTime, pressControl, renderApp, restartApp } from '../../../../testing/renderApp';
import { ApiError } from '../../../services/apiErrors';
import { userDataCleared } from '../../../store/lifecycle';

const TRANSCRIPT = 'Call the dentist.';

async function renderWithTranscript(text = TRANSCRIPT, services = createFakeServices()) {
  const transcribeAudio = jest.fn().mockResolvedValue({ text });
  services.api.transcribeAudio = transcribeAudio;
  return { ...(await renderApp({ services })), transcribeAudio };
}

async function fireMicrophoneEvent(eventName: string, pageX = 200) {
  const button = screen.getByRole('button', { name: /^(Record|Finish recording)$/ });
  await act(async () => fireEvent(button, eventName, { nativeEvent: { pageX } }));
}

/** Moves the clock without rendering every frame of the waveform on the way. */
async function recordFor(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(100);
}

async function recordByTapping() {
  await pressControl('Record');
  await pressControl('Finish recording');
}

describe('recording', () => {
  test('a hold records until it ends', async () => {
    await renderWithTranscript();
    await fireMicrophoneEvent('longPress');
    await recordFor(1000);

    await fireMicrophoneEvent('pressOut');

    expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('a hold that ends at once counts as a tap, and the recording goes on', async () => {
    await renderWithTranscript();
    await fireMicrophoneEvent('longPress');

    await fireMicrophoneEvent('pressOut');

    expect(screen.getByText('Tap to finish')).toBeOnTheScreen();
  });

  test('sliding left cancels it and drops the audio', async () => {
    const { services, transcribeAudio } = await renderWithTranscript();
    await fireMicrophoneEvent('longPress', 200);
    await recordFor(1000);

    await fireMicrophoneEvent('pressMove', 100);
    await fireMicrophoneEvent('pressOut');

    expect(transcribeAudio).not.toHaveBeenCalled();
    expect(services.recordingStorage.droppedUris).toHaveLength(1);
  });

  test('a button cancels it without a gesture', async () => {
    const { services } = await renderWithTranscript();
    await pressControl('Record');

    await pressControl('Cancel recording');

    expect(services.recordingStorage.droppedUris).toHaveLength(1);
  });

  test('it shows the elapsed time', async () => {
    await renderWithTranscript();
    await pressControl('Record');

    await recordFor(65_000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:05');
  });

  test('its start and its end can be felt', async () => {
    const { services } = await renderWithTranscript();

    await recordByTapping();

    expect(services.haptics.signals).toEqual(['impact', 'impact']);
  });

  test.each([
    ['three minutes', () => jest.setSystemTime(Date.now() + 180_000)],
    ['a phone call', ({ recorder }) => (recorder.isRecording = false)],
  ])('it ends and is kept after %s', async (_cause, interrupt) => {
    const { services } = await renderWithTranscript();
    await pressControl('Record');

    interrupt(services);
    await advanceTime(100);

    expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('it ends and is kept when the app goes to the background', async () => {
    const { services } = await renderWithTranscript();
    await pressControl('Record');

    await act(async () => services.appState.setActive(false));

    expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('it ends when another tab opens', async () => {
    const { services } = await renderWithTranscript();
    await pressControl('Record');

    await pressControl('Items', 'tab');
    await advanceTime(100);

    expect(services.recorder.isRecording).toBe(false);
  });

  test('the tile’s link arms the microphone without recording', async () => {
    const services = createFakeServices();
    services.links.initialUrl = 'meantime://capture?mic=armed';

    await renderApp({ services });

    expect(await screen.findByText('Ready. Tap to talk')).toBeOnTheScreen();
    expect(services.recorder.isRecording).toBe(false);
  });
});

describe('the transcript', () => {
  test('is appended to the typed text', async () => {
    await renderWithTranscript();
    await typeDraft('buy milk');

    await recordByTapping();

    expect(getTextBox()).toHaveDisplayValue(`buy milk\n${TRANSCRIPT}`, { normalizer: String });
  });

  test('replaces the recording on the device', async () => {
    const { services } = await renderWithTranscript();

    await recordByTapping();

    expect(services.recordingStorage.recordings.size).toBe(0);
  });

  test('of silence is no text, and the app says so', async () => {
    await renderWithTranscript('');

    await recordByTapping();

    expect(screen.getByText('We didn’t hear anything')).toBeOnTheScreen();
    expect(getTextBox()).toHaveDisplayValue('');
  });

  test('of an offline recording arrives after a restart and a reconnection', async () => {
    const app = await renderWithTranscript();
    await act(async () => app.services.connectivity.setConnected(false));
    await recordByTapping();
    await restartApp(app);

    await act(async () => app.services.connectivity.setConnected(true));

    expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('arrives by itself after an upload has failed', async () => {
    const { transcribeAudio } = await renderWithTranscript();
    transcribeAudio.mockRejectedValueOnce(new ApiError('service_unavailable'));
    await recordByTapping();

    await advanceTime(1000);

    expect(getTextBox()).toHaveDisplayValue(TRANSCRIPT);
  });

  test('is not asked for again when the server cannot read the audio', async () => {
    const { transcribeAudio } = await renderWithTranscript();
    transcribeAudio.mockRejectedValue(new ApiError('invalid_audio'));
    await recordByTapping();

    await advanceTime(10_000);

    expect(transcribeAudio).toHaveBeenCalledTimes(1);
    expect(screen.getByText('That recording didn’t work')).toBeOnTheScreen();
  });
});

describe('a waiting recording', () => {
  async function recordOffline() {
    const app = await renderWithTranscript();
    await act(async () => app.services.connectivity.setConnected(false));
    await recordByTapping();
    expect(app.services.recordingStorage.recordings.size).toBe(1);
    return app;
  }

  test('can be discarded', async () => {
    const { services } = await recordOffline();
    await pressControl(/1 recording waiting/);

    await pressControl('Discard');

    expect(services.recordingStorage.recordings.size).toBe(0);
  });

  test('is deleted at sign-out', async () => {
    const { services, store } = await recordOffline();

    await act(async () => store.dispatch(userDataCleared()));

    expect(services.recordingStorage.recordings.size).toBe(0);
  });
});

describe('without the permission', () => {
  async function renderDenied() {
    const services = createFakeServices();
    services.recorder.permission = 'denied';
    services.openSystemSettings = jest.fn();
    return renderWithTranscript(TRANSCRIPT, services);
  }

  test('only typing is offered after the prompt is refused', async () => {
    const { services } = await renderWithTranscript();
    services.recorder.permission = 'deniedWhenAsked';

    await pressControl('Record');

    expect(screen.queryByRole('button', { name: 'Record' })).not.toBeOnTheScreen();
  });

  test('a notice leads to the system settings', async () => {
    const { services } = await renderDenied();

    await pressControl(/The microphone is off/);

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('the microphone returns once the settings allow it', async () => {
    const { services } = await renderDenied();
    await act(async () => services.appState.setActive(false));
    services.recorder.permission = 'granted';

    await act(async () => services.appState.setActive(true));

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });
});
