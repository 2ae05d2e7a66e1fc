import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, sizes, useColors } from '../../theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  /** A colour from a record, such as a category's; it takes precedence over `color`. */
  colorHex?: string;
  size?: number;
}

/** A decorative icon: the control around it carries the accessibility label. */
export function Icon({
  source: Source,
  color = 'text',
  colorHex,
  size = sizes.icon,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colorHex ?? colors[color]} size={size} />
    </View>
  );
}
