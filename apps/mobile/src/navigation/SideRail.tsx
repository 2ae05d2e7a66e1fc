import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../components/common/BrandMark';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import type { TabEntry } from './tabs';
import { useFeedbackControls } from '../components/feedback/feedbackContext';
import { TimerBar } from '../screens/timer/TimerBar';

function RailEntry({
  role,
  name,
  icon,
  isSelected,
  onPress,
}: TabEntry & { role: 'tab' | 'button' }): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'muted';
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.entry, isSelected && styles.selectedEntry]}
    >
      <Icon source={icon} color={color} />
      <Text variant={isSelected ? 'rowTitle' : 'rowLabel'} color={color}>
        {name}
      </Text>
    </Touchable>
  );
}

interface SideRailProps {
  tabEntries: readonly TabEntry[];
  isSettingsSelected?: boolean;
}

export function SideRail({ tabEntries, isSettingsSelected = false }: SideRailProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useFocusEffect(useFeedbackControls().addSideRail);
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.brand}>
        <BrandMark />
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabEntries.map((entry) => (
          <RailEntry key={entry.name} role="tab" {...entry} />
        ))}
      </View>
      <RailEntry
        role="button"
        name="Settings"
        icon={Settings}
        isSelected={isSettingsSelected}
        onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
      />
      <TimerBar style={styles.timer} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: {
    width: sizes.sideRail,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRightWidth: sizes.border,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xl + spacing.xs },
  timer: { marginTop: 'auto', marginBottom: spacing.lg, marginHorizontal: -spacing.sm },
  tabs: { gap: spacing.xs },
  entry: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selectedEntry: { backgroundColor: colors.linkTint },
}));
