import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { sizes } from '../../theme';

interface TickProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  /** The colour while unchecked, such as a category's. */
  colorHex?: string;
}

/** The round checkbox of an item or a step. */
export function Tick({ label, isChecked, onPress, colorHex }: TickProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.tick}
    >
      {isChecked ? (
        <Icon source={CircleCheck} color="success" size={sizes.iconLarge} />
      ) : (
        <Icon source={Circle} color="muted" colorHex={colorHex} size={sizes.iconLarge} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
