import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientSurface } from '../../components/common/GradientSurface';
import { Icon } from '../../components/common/Icon';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { useIsShortWindow } from '../../hooks/useCompactWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';

const ILLUSTRATION_WIDTH = 300;
const WIDE_SCALE = 1.25;
const RING_SIZE = 54;

const THOUGHTS = [
  { text: 'email landlord by Friday', alignSelf: 'flex-start', rotate: '-4deg' },
  { text: 'learn Spanish', alignSelf: 'flex-end', rotate: '3deg' },
  { text: 'that thing with the garden…', alignSelf: 'center', rotate: '-2deg' },
] as const;

/** An illustration of loose thoughts that become one next step. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasRoomForThoughts = !useIsShortWindow();
  const isWideLayout = useIsWideLayout();
  return (
    <GradientSurface
      aria-hidden
      style={[
        styles.hero,
        isWideLayout && styles.sideHero,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <View style={[styles.illustration, isWideLayout && styles.enlarged]}>
        {hasRoomForThoughts && (
          <>
            {THOUGHTS.map(({ text, alignSelf, rotate }) => (
              <View key={text} style={[styles.thought, { alignSelf, transform: [{ rotate }] }]}>
                <Text variant="label" color="onGradient" maxFontSizeMultiplier={1}>
                  {text}
                </Text>
              </View>
            ))}
            <View style={styles.sparkles}>
              <Icon source={Sparkles} color="accent" size={sizes.iconLarge} />
            </View>
          </>
        )}
        <View style={styles.card}>
          <Ring fraction={2 / 3} size={RING_SIZE} trackColor="fill">
            <Text variant="rowTitle" maxFontSizeMultiplier={1}>
              10
            </Text>
          </Ring>
          <View style={styles.cardLabels}>
            <Text variant="captionStrong" color="link" maxFontSizeMultiplier={1}>
              Do this now
            </Text>
            <Text variant="rowTitle" maxFontSizeMultiplier={1}>
              Draft the email to your landlord
            </Text>
          </View>
        </View>
      </View>
    </GradientSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderBottomLeftRadius: radii.hero + spacing.md,
    borderBottomRightRadius: radii.hero + spacing.md,
  },
  sideHero: {
    flexBasis: 0,
    borderBottomLeftRadius: 0,
    borderTopRightRadius: radii.hero + spacing.md,
  },
  enlarged: { transform: [{ scale: WIDE_SCALE }] },
  illustration: { width: '100%', maxWidth: ILLUSTRATION_WIDTH, gap: spacing.md },
  thought: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.gradientTrack,
    backgroundColor: colors.gradientFill,
  },
  sparkles: { alignSelf: 'center', marginVertical: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  cardLabels: { flex: 1 },
}));
