import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GradientSurface } from './GradientSurface';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useIsShortWindow } from '../../hooks/useCompactWindow';
import { createThemedStyles, radii, spacing } from '../../theme';

const ORB_SIZE = 92;
const SMALL_ORB_SIZE = 52;
const ICON_RATIO = 0.42;
const MAX_TEXT_WIDTH = 320;
const MAX_ACTIONS_WIDTH = 280;

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  /** Leaves the picture out of a short window, where the buttons need its room. */
  isPictureOptional?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isPictureOptional = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const orbSize = isShort ? SMALL_ORB_SIZE : ORB_SIZE;
  return (
    <View style={[styles.state, isShort && styles.shortState]}>
      {!(isShort && isPictureOptional) && (
        <View style={isShort ? styles.smallPicture : styles.halo}>
          <GradientSurface style={[styles.orb, { width: orbSize, height: orbSize }]}>
            <Icon source={icon} color="onGradient" size={orbSize * ICON_RATIO} />
          </GradientSurface>
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
        {message}
      </Text>
      {children && (
        <View style={[styles.actions, { maxWidth: MAX_ACTIONS_WIDTH * fontScale }]}>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  shortState: { paddingVertical: 0 },
  smallPicture: { marginBottom: spacing.xs },
  halo: {
    padding: spacing.page,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.linkTint,
  },
  orb: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { width: '100%', gap: spacing.sm, marginTop: spacing.md },
}));
