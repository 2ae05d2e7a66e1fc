import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { GradientSurface } from '../../components/common/GradientSurface';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { describeDeadline } from '../../domain/dateFormats';
import type { Candidate } from '../../domain/pick/ranking';
import { isTitleRepeated } from '../../domain/steps';
import { formatCount } from '../../domain/wording';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategory, selectSteps } from '../../store/selectors/records';
import { radii, shadows, spacing, type TextVariant } from '../../theme';

const RING_SIZE = 60;
const MIN_CARD_HEIGHT = 260;
const MAX_DISPLAY_LENGTH = 48;
const MAX_TITLE_VARIANT_LENGTH = 90;

/** Longer text is set smaller, so that the ring stays in view. */
function getTextVariant(text: string): TextVariant {
  if (text.length <= MAX_DISPLAY_LENGTH) return 'display';
  return text.length <= MAX_TITLE_VARIANT_LENGTH ? 'title' : 'heading';
}

interface PickCardProps {
  candidate: Candidate;
  minutesAvailable: number;
  onPress: () => void;
}

export function PickCard({ candidate, minutesAvailable, onPress }: PickCardProps): ReactElement {
  const { item, action, deadline, urgency } = candidate;
  const formats = useDateFormats();
  const now = useNow();
  const category = useAppSelector((state) => selectCategory(state, item.categoryId));
  const steps = useAppSelector((state) => selectSteps(state, item.id));
  const stepNumber = steps.findIndex(({ id }) => id === action.stepId) + 1;
  const spareMinutes = minutesAvailable - action.minutes;
  return (
    <Touchable accessibilityHint="Opens the item" onPress={onPress} style={styles.shadow}>
      <GradientSurface style={styles.card}>
        <View style={styles.badges}>
          {category && (
            <Badge tone="onGradient" label={category.name} dotColorHex={category.colorHex} />
          )}
          {stepNumber > 0 && steps.length > 1 && (
            <Badge tone="onGradient" label={`Step ${stepNumber} of ${steps.length}`} />
          )}
          {/* An urgent deadline is listed among the reasons instead. */}
          {deadline && urgency === 'none' && (
            <Badge tone="onGradient" label={describeDeadline(deadline, formats, now)} />
          )}
        </View>
        <View style={styles.titles}>
          {!isTitleRepeated(action.text, item) && (
            <Text color="onGradientMuted" numberOfLines={3}>
              {item.title}
            </Text>
          )}
          <Text variant={getTextVariant(action.text)} color="onGradient">
            {action.text}
          </Text>
        </View>
        <View style={styles.duration}>
          <Ring
            fraction={action.minutes / minutesAvailable}
            size={RING_SIZE}
            trackColor="gradientTrack"
          >
            <Text aria-hidden variant="button" color="onGradient" maxFontSizeMultiplier={1.2}>
              {action.minutes}
            </Text>
          </Ring>
          <View style={styles.durationLabels}>
            <Text variant="rowTitle" color="onGradient">
              {formatCount(action.minutes, 'minute')}
            </Text>
            <Text variant="bodySmall" color="onGradientMuted">
              {spareMinutes > 0 ? `Leaves you ${spareMinutes} to spare` : 'Just fills your gap'}
            </Text>
          </View>
        </View>
      </GradientSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.hero, boxShadow: shadows.raised },
  card: {
    minHeight: MIN_CARD_HEIGHT,
    gap: spacing.lg,
    padding: spacing.page,
    borderRadius: radii.hero,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  titles: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  duration: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  durationLabels: { flex: 1 },
});
