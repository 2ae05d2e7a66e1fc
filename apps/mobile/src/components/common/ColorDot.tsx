import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '../../theme';

interface ColorDotProps {
  colorHex: string;
  size?: number;
}

export function ColorDot({ colorHex, size = sizes.dot }: ColorDotProps): ReactElement {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: colorHex }}
    />
  );
}
