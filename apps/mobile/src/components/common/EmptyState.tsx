import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GradientSurface } from './GradientSurface';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, spacing } from '../../theme';

const ORB_SIZE = 92;
/** In a shorter window the picture would push the buttons out of view. */
const MIN_HEIGHT_FOR_ORB = 640;
const MAX_TEXT_WIDTH = 320;
const MAX_ACTIONS_WIDTH = 280;

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasRoomForOrb = useWindowDimensions().height >= MIN_HEIGHT_FOR_ORB;
  return (
    <View style={styles.state}>
      {hasRoomForOrb && (
        <View style={styles.halo}>
          <GradientSurface style={styles.orb}>
            <Icon source={icon} color="onGradient" size={ORB_SIZE * 0.42} />
          </GradientSurface>
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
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
  halo: {
    padding: spacing.page,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.linkTint,
  },
  orb: {
    width: ORB_SIZE,
    height: ORB_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: MAX_TEXT_WIDTH },
  actions: { width: '100%', maxWidth: MAX_ACTIONS_WIDTH, gap: spacing.sm, marginTop: spacing.md },
}));
