import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../theme';

const MAX_TITLE_LINES = 3;

interface OptionCardProps {
  role?: 'radio' | 'checkbox';
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Replaces the check mark that a selected card shows. */
  trailing?: ReactNode;
}

/** One option of a group, as a full-width card. */
export function OptionCard({
  role = 'radio',
  title,
  description,
  isSelected,
  onPress,
  leading,
  trailing,
}: OptionCardProps): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyles.card, styles.option, isSelected && cardStyles.selected]}
    >
      {leading}
      <View style={styles.labels}>
        <Text
          variant="rowTitle"
          numberOfLines={MAX_TITLE_LINES}
          color={isSelected ? 'link' : 'text'}
        >
          {title}
        </Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing ??
        (isSelected && <Icon source={CircleCheck} color="link" size={sizes.iconLarge} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
