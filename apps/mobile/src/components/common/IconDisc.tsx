import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { radii, type Tone, toneColors, useColors } from '../../theme';

const DISC_SIZE = 40;

interface IconDiscProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'link', size = DISC_SIZE }: IconDiscProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
