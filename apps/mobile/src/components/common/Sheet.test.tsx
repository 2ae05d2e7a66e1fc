import { act, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';

async function dragSheetDown(endState: State) {
  await renderApp({ tab: 'Items' });
  await pressControl('Add an item');
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(gesture, [{ state: State.ACTIVE }, { state: endState, translationY: 200 }]),
  );
  await advanceTime(0);
}

test('a downward drag closes a sheet', async () => {
  await dragSheetDown(State.END);

  expect(screen.queryByRole('heading', { name: 'New item' })).not.toBeOnTheScreen();
});

test('a drag that the system cancels leaves the sheet open', async () => {
  await dragSheetDown(State.CANCELLED);

  expect(screen.getByRole('heading', { name: 'New item' })).toBeOnTheScreen();
});
