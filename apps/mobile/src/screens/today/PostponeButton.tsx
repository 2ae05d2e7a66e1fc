import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';

import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface PostponeButtonProps {
  itemTitle: string;
  onPress: () => void;
}

/** The equivalent of the swipe. A narrow layout shows it only while it has the keyboard's focus. */
export function PostponeButton({ itemTitle, onPress }: PostponeButtonProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [isFocused, setIsFocused] = useState(false);
  const isVisible = isWideLayout || isFocused;
  return (
    <Touchable
      aria-label={`Postpone: ${itemTitle}`}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={onPress}
      style={[styles.button, !isVisible && styles.hidden]}
    >
      {isVisible && <Icon source={CalendarClock} color="link" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.linkTint,
  },
  hidden: { position: 'absolute', right: 0, opacity: 0, pointerEvents: 'none' },
}));
