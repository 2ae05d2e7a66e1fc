import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientSurface } from './GradientSurface';
import { Icon } from './Icon';
import { Ring } from './Ring';
import { Text } from './Text';
import { radii, sizes, spacing } from '../../theme';

const TILE_SIZE = 36;
const RING_SIZE = 25;

/** The app icon beside the app's name. */
export function BrandMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <GradientSurface style={styles.tile}>
        <Ring fraction={0.72} size={RING_SIZE} trackColor="gradientTrack">
          <Icon source={Check} color="onGradient" size={sizes.iconSmall} />
        </Ring>
      </GradientSurface>
      <Text variant="heading">Meantime</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.chip - spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
