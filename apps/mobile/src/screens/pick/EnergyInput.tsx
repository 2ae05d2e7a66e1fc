import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { ENERGY_ICONS } from '../../components/items/itemIcons';
import { ENERGIES, type Energy } from '../../domain/records';
import { ENERGY_LABELS } from '../../domain/wording';
import { useIsShortWindow } from '../../hooks/useCompactWindow';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';

interface EnergyInputProps {
  energy: Energy;
  onChange: (energy: Energy) => void;
}

export function EnergyInput({ energy, onChange }: EnergyInputProps): ReactElement {
  const cardStyles = useCardStyles();
  const isShort = useIsShortWindow();
  return (
    <View role="radiogroup" aria-label="Energy" style={styles.options}>
      {ENERGIES.map((option) => {
        const isSelected = option === energy;
        const color = isSelected ? 'link' : 'text';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${ENERGY_LABELS[option]} energy`}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              cardStyles.card,
              styles.option,
              isShort && styles.shortOption,
              isSelected && cardStyles.selected,
            ]}
          >
            <Icon source={ENERGY_ICONS[option]} color={color} size={sizes.iconLarge} />
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="rowTitle"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {ENERGY_LABELS[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  shortOption: { paddingVertical: spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
