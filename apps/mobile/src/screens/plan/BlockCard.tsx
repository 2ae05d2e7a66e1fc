import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { Tick } from '../../components/common/Tick';
import { Touchable } from '../../components/common/Touchable';
import { getItemFacts, type ItemFact, ItemFacts } from '../../components/items/ItemFacts';
import { toLocalDate } from '../../domain/calendar';
import type { DateFormats } from '../../domain/dateFormats';
import type { PlanBlock } from '../../domain/plan';
import type { Category } from '../../domain/records';
import { isTitleRepeated } from '../../domain/steps';
import { formatMinutes } from '../../domain/wording';
import { useCompletion } from '../../hooks/useCompletion';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStartTimer } from '../../hooks/useStartTimer';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCategory } from '../../store/selectors/records';
import { setStepDone } from '../../store/thunks/items';
import { createThemedStyles, sizes, spacing } from '../../theme';

const MAX_TEXT_LINES = 3;

function getBlockFacts(
  { item, text, minutes, status }: PlanBlock,
  category: Category | undefined,
  formats: DateFormats,
  now: Date,
): ItemFact[] {
  if (status === 'postponed' && item.postponedUntil) {
    const day = formats.formatRelativeDay(toLocalDate(item.postponedUntil), now);
    return [{ text: `Postponed · ${day}` }];
  }
  // A step's length stands beside its item's title. A done block shows no deadline as due.
  const estimatedMinutes = isTitleRepeated(text, item) ? minutes : null;
  return getItemFacts(
    { ...item, estimatedMinutes, status: status === 'done' ? 'done' : 'open' },
    category,
    formats,
    now,
  );
}

interface BlockCardProps {
  block: PlanBlock;
  isCurrent: boolean;
  hasTimer: boolean;
  now: Date;
}

export function BlockCard({ block, isCurrent, hasTimer, now }: BlockCardProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formats = useDateFormats();
  const startTimer = useStartTimer();
  const { completeStep, reopenItem } = useCompletion();
  const { item, stepId, text, minutes, status } = block;
  const category = useAppSelector((state) => selectCategory(state, item.categoryId));
  const facts = getBlockFacts(block, category, formats, now);
  const details = isTitleRepeated(text, item) ? [] : [formatMinutes(minutes), item.title];
  const spokenParts = [text, ...details, ...facts.map((fact) => fact.spokenText ?? fact.text)];

  function toggleDone(): void {
    if (status === 'open') return void completeStep(item, stepId);
    if (stepId) dispatch(setStepDone(stepId, false));
    if (item.status === 'done') reopenItem(item);
  }

  return (
    <Card
      style={[styles.card, isCurrent && styles.current, status === 'postponed' && styles.postponed]}
    >
      {status === 'postponed' ? (
        <View style={styles.marker}>
          <Icon source={Hourglass} color="muted" />
        </View>
      ) : (
        <Tick
          label={`Done: ${text}`}
          isChecked={status === 'done'}
          colorHex={category?.colorHex}
          onPress={toggleDone}
        />
      )}
      <Touchable
        aria-label={spokenParts.join(', ')}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        style={[styles.labels, status !== 'open' && styles.lastColumn]}
      >
        <Text
          variant="rowTitle"
          color={status === 'open' ? 'text' : 'muted'}
          numberOfLines={MAX_TEXT_LINES}
          style={status === 'done' && styles.doneText}
        >
          {text}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
        {facts.length > 0 && <ItemFacts facts={facts} />}
      </Touchable>
      {status === 'open' && (
        <IconButton
          icon={hasTimer ? TimerIcon : Play}
          label={`${hasTimer ? 'Open timer' : 'Start timer'}: ${text}`}
          variant={isCurrent ? 'primary' : 'plain'}
          onPress={() =>
            void startTimer({ itemId: item.id, stepId, durationMinutes: minutes, pickInputs: null })
          }
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  current: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.primary}`,
  },
  postponed: { borderStyle: 'dashed', backgroundColor: colors.background },
  marker: { width: sizes.touchTarget, alignItems: 'center' },
  labels: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  lastColumn: { paddingRight: spacing.sm },
  doneText: { textDecorationLine: 'line-through' },
}));
