import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientSurface } from '../../components/common/GradientSurface';
import { Icon } from '../../components/common/Icon';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';

const ILLUSTRATION_WIDTH = 300;
const RING_SIZE = 54;
/** Below this window height only the card is drawn, so that Start stays in view. */
const MIN_HEIGHT_FOR_THOUGHTS = 700;

const THOUGHTS = [
  { text: 'email landlord by Friday', alignSelf: 'flex-start', rotate: '-4deg' },
  { text: 'learn Spanish', alignSelf: 'flex-end', rotate: '3deg' },
  { text: 'that thing with the garden…', alignSelf: 'center', rotate: '-2deg' },
] as const;

/** An illustration of loose thoughts that become one next step. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasRoomForThoughts = useWindowDimensions().height >= MIN_HEIGHT_FOR_THOUGHTS;
  return (
    <GradientSurface aria-hidden style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <View style={styles.illustration}>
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
