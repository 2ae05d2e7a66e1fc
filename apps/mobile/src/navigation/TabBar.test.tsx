import { screen } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { renderApp } from '../../testing/renderApp';
import { spacing } from '../theme';

test('the tabs stay clear of a navigation bar at the side of the window', async () => {
  Object.assign(initialWindowMetrics.insets, { right: 48 });

  await renderApp();

  const tabList = screen.root.find(
    ({ type, props }) => type === 'View' && props.role === 'tablist',
  );
  expect(tabList).toHaveStyle({ paddingRight: 48 + spacing.xs });
});
