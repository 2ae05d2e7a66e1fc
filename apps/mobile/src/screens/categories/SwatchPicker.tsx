import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { SWATCHES } from '../../domain/categories';
import { COMPACT_FONT_SCALE, radii, sizes, spacing, useColors } from '../../theme';

const DISC_SIZE = 36;

interface SwatchPickerProps {
  colorHex: string;
  onChange: (colorHex: string) => void;
}

export function SwatchPicker({ colorHex, onChange }: SwatchPickerProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {SWATCHES.map((swatch) => {
        const isSelected = swatch.colorHex === colorHex;
        return (
          <Touchable
            key={swatch.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(swatch.colorHex)}
            style={styles.swatch}
          >
            <View
              style={[styles.ring, { borderColor: colors[isSelected ? 'text' : 'transparent'] }]}
            >
              <View style={[styles.disc, { backgroundColor: swatch.colorHex }]}>
                {isSelected && <Icon source={Check} color="onPrimary" />}
              </View>
            </View>
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption"
              color={isSelected ? 'text' : 'muted'}
            >
              {swatch.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  swatch: { minWidth: '25%', flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: spacing.xxs, borderWidth: sizes.borderStrong, borderRadius: radii.pill },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
