import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  createTestStore,
  restartTestStore,
  type TestStore,
  type TestStoreOptions,
} from './createTestStore';
import { App } from '../src/App';
import type { TabRoutes } from '../src/navigation/routes';

type Role = 'button' | 'link' | 'radio' | 'tab' | 'checkbox' | 'switch';

/** Presses the control with `role` and the accessible `name`, once it is on the screen. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Replaces the text of the input with the accessible `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app on fake services, and opens `tab` where one is given. */
export async function renderApp({
  tab,
  ...storeOptions
}: TestStoreOptions & { tab?: keyof TabRoutes } = {}): Promise<TestStore> {
  const testStore = await createTestStore(storeOptions);
  render(<App {...testStore} />);
  await act(async () => {});
  if (tab) await pressControl(tab, 'tab');
  return testStore;
}

/** Ends the rendered app and launches it again on the same storage. */
export async function restartApp(testStore: TestStore): Promise<TestStore> {
  screen.unmount();
  const nextTestStore = await restartTestStore(testStore);
  render(<App {...nextTestStore} />);
  await act(async () => {});
  return nextTestStore;
}
