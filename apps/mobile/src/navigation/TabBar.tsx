import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { ToastClearance } from '../components/feedback/ToastClearance';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { getTabEntries } from './tabs';
import { TimerBar } from '../screens/timer/TimerBar';

const MAX_LABEL_SCALE = 1.2;

export function TabBar(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { bottom, left, right } = props.insets;
  return (
    <ToastClearance isActive={isFocused}>
      <TimerBar
        style={[
          styles.timer,
          { marginLeft: left + spacing.page, marginRight: right + spacing.page },
        ]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: Math.max(bottom, spacing.sm),
            paddingLeft: left + spacing.xs,
            paddingRight: right + spacing.xs,
          },
        ]}
      >
        {getTabEntries(props).map(({ name, icon, isSelected, onPress }) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon source={icon} color={isSelected ? 'link' : 'muted'} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'link' : 'muted'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </ToastClearance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timer: { marginBottom: spacing.sm },
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.linkTint },
}));
