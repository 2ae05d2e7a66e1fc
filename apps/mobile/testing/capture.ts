import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

export function getTextBox(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText('What’s on your mind?');
}

export async function typeText(text: string): Promise<void> {
  await act(async () => fireEvent.changeText(getTextBox(), text));
}

export async function sortText(text: string): Promise<void> {
  await typeText(text);
  await pressControl('Sort');
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
