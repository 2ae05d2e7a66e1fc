import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout';

test.each([
  { device: 'a tablet', width: 1180, height: 820, expected: true },
  { device: 'a large phone on its side', width: 956, height: 440, expected: false },
])('is $expected on $device', ({ width, height, expected }) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  expect(renderHook(useIsWideLayout).result.current).toBe(expected);
});
