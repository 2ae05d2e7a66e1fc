import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStepResizing } from './useStepResizing';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { FieldError } from '../../components/forms/FieldError';
import { formatCount, formatMinutes } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsualGapMinutes } from '../../store/selectors/account';
import { selectItemsToResize } from '../../store/selectors/resizing';
import { spacing } from '../../theme';

const DISC_SIZE = 40;

/** Offers to resize the steps that are longer than the usual gap. Renders nothing if all fit. */
export function ResizeOffer({ onClose }: { onClose: () => void }): ReactElement | null {
  const itemCount = useAppSelector(selectItemsToResize).length;
  const gapText = formatMinutes(useAppSelector(selectUsualGapMinutes));
  const { progress, failure, startResizing, stopResizing } = useStepResizing();

  if (progress) {
    const { attemptedCount, totalCount } = progress;
    return (
      <Card style={styles.line}>
        <Ring fraction={attemptedCount / totalCount} size={DISC_SIZE} />
        <View style={styles.fill}>
          <Text aria-live="polite" variant="rowTitle">
            Resizing steps…
          </Text>
          <Text variant="caption" color="muted">
            {attemptedCount} of {formatCount(totalCount, 'item')}
          </Text>
        </View>
        <Button label="Stop" variant="secondary" isCompact onPress={stopResizing} />
      </Card>
    );
  }
  if (itemCount === 0) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconDisc icon={Scissors} size={DISC_SIZE} />
        <Text aria-live="polite" variant="rowTitle" style={styles.fill}>
          Resize steps to fit {gapText}?
        </Text>
      </View>
      <Text variant="bodySmall" color="muted">
        {formatCount(itemCount, 'item has', 'items have')} longer steps. Those you’ve finished or
        written yourself stay as they are.
      </Text>
      {failure !== null && <FieldError message={failure} />}
      <View style={styles.buttons}>
        <Button
          label="Not now"
          variant="secondary"
          isCompact
          onPress={onClose}
          style={styles.grow}
        />
        <Button
          label={failure === null ? 'Resize steps' : 'Try again'}
          isCompact
          onPress={startResizing}
          style={styles.grow}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  grow: { flexGrow: 1 },
});
