import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconDisc } from '../../../components/common/IconDisc';
import { NoticeCard } from '../../../components/common/NoticeCard';
import { Text } from '../../../components/common/Text';
import { KIND_ICONS } from '../../../components/items/itemIcons';
import type { Item, NextStep } from '../../../domain/records';
import { getFirstOpenStep } from '../../../domain/steps';
import { quoteTitle } from '../../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { selectSteps } from '../../../store/selectors/records';
import { convertStepToTask } from '../../../store/thunks/items';
import { spacing } from '../../../theme';

const CLOSED_MESSAGE = 'Out of Pick and Today until reopened';

/** Says why Pick does not offer the item, where that is so. */
export function ItemNotice({ item }: { item: Item }): ReactElement | null {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const nextStep = useAppSelector((state) => getFirstOpenStep(selectSteps(state, item.id)));

  if (item.status === 'done') {
    return <NoticeCard icon={CircleCheck} tone="success" title="Done" message={CLOSED_MESSAGE} />;
  }
  if (item.status === 'archived') {
    return <NoticeCard icon={Archive} tone="neutral" title="Archived" message={CLOSED_MESSAGE} />;
  }
  if (item.kind !== 'goal' && item.kind !== 'idea') return null;

  function makeTask(step: NextStep): void {
    const undoEdit = dispatch(convertStepToTask(item, step));
    showUndoToast(`${quoteTitle(step.text)} is now a task`, CircleCheck, undoEdit);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconDisc icon={KIND_ICONS[item.kind]} />
        <View style={styles.labels}>
          <Text variant="rowTitle">Pick doesn’t offer {item.kind}s</Text>
          <Text variant="caption" color="muted">
            {nextStep
              ? `It can offer ${quoteTitle(nextStep.text)} as a task.`
              : 'Add a step, then make it a task.'}
          </Text>
        </View>
      </View>
      {nextStep && (
        <Button
          isCompact
          variant="secondary"
          label="Make this step a task"
          onPress={() => makeTask(nextStep)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
