import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { typeDraft } from '../../testing/capture';
import { pressControl, renderApp } from '../../testing/renderApp';
import { Toast } from '../components/feedback/Toast';
import { sizes } from '../theme';

beforeAll(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));

test('the side rail leads from Places straight to a tab', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Places/);

  await pressControl('Today', 'tab');

  expect(screen.getByText('No deadlines today')).toBeOnTheScreen();
});

test('the toast stays centred beside the rail when Settings opens', async () => {
  await renderApp();
  await typeDraft('call the dentist');
  await pressControl('Clear');

  await pressControl('Settings');

  expect(screen.UNSAFE_getByType(Toast).props.leftInset).toBe(sizes.sideRail);
});
