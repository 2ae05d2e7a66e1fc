import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme';

/** A row that is released beyond this distance performs its action. */
export const SWIPE_THRESHOLD = 92;

const PANELS = {
  complete: { label: 'Done', icon: Check, color: 'successFill', sign: 1, edge: 'flex-start' },
  postpone: {
    label: 'Postpone',
    icon: CalendarClock,
    color: 'primary',
    sign: -1,
    edge: 'flex-end',
  },
} as const;

interface SwipePanelProps {
  action: keyof typeof PANELS;
  translation: SharedValue<number>;
}

/** What a swiped row uncovers. It signals when the row passes the threshold. */
export function SwipePanel({ action, translation }: SwipePanelProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const { label, icon, color, sign, edge } = PANELS[action];
  const signalThreshold = (): void => haptics.signalImpact();
  useAnimatedReaction(
    () => translation.get() * sign > SWIPE_THRESHOLD,
    (isBeyond, wasBeyond) => {
      if (isBeyond && !wasBeyond) scheduleOnRN(signalThreshold);
    },
  );
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[color], alignItems: edge }]}>
      <View style={styles.content}>
        <Icon source={icon} color="onPrimary" />
        <Text variant="caption" color="onPrimary">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center' },
  content: { minWidth: SWIPE_THRESHOLD, alignItems: 'center' },
});
