import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getItemFacts, ItemFacts } from './ItemFacts';
import { KIND_ICONS } from './itemIcons';
import { PriorityBadge } from './PriorityBadge';
import type { Item } from '../../domain/records';
import { describeSteps } from '../../domain/steps';
import { KIND_LABELS } from '../../domain/wording';
import { useIsNarrowWindow } from '../../hooks/useCompactWindow';
import { useCompletion } from '../../hooks/useCompletion';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategory, selectItem, selectSteps } from '../../store/selectors/records';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useCardStyles } from '../common/Card';
import { Collapse, COLLAPSE_TOTAL_MS } from '../common/Collapse';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Tick } from '../common/Tick';
import { Touchable } from '../common/Touchable';

const MAX_TITLE_LINES = 3;

export interface ItemRowAction {
  label: string;
  onPerform: (item: Item) => void;
}

interface ItemRowProps {
  itemId: string;
  onPress: (itemId: string) => void;
  /** `agenda` gives every kind a tick, leaves out the next step, and turns red when due. */
  variant?: 'list' | 'agenda';
  isSelected?: boolean;
  /** True where the list also holds done items: the row then does not collapse when ticked. */
  isKeptWhenDone?: boolean;
  /** Offered to screen readers, as the equivalents of gestures. */
  actions?: readonly ItemRowAction[];
}

/** An item's card. It selects its own records, so keep `onPress` and `actions` stable. */
export const ItemRow = memo(function ItemRow({
  itemId,
  onPress,
  variant = 'list',
  isSelected = false,
  isKeptWhenDone = false,
  actions = [],
}: ItemRowProps): ReactElement | null {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const item = useAppSelector((state) => selectItem(state, itemId));
  const category = useAppSelector((state) => selectCategory(state, item?.categoryId));
  const stepsText = useAppSelector((state) =>
    item?.status === 'open' && variant === 'list'
      ? describeSteps(item, selectSteps(state, itemId))
      : null,
  );
  const formats = useDateFormats();
  const now = useNow();
  const { completeItem, reopenItem } = useCompletion();
  const isNarrow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  // An id, not a flag: a list can recycle this row for another item during the collapse.
  const [collapsingItemId, setCollapsingItemId] = useState<string | null>(null);
  if (!item) return null;

  const toggleDone = (): void => {
    if (item.status === 'done') return reopenItem(item);
    if (isKeptWhenDone || isMotionReduced) return completeItem(item);
    setCollapsingItemId(item.id);
    setTimeout(() => {
      completeItem(item);
      setCollapsingItemId((id) => (id === item.id ? null : id));
    }, COLLAPSE_TOTAL_MS);
  };

  const isCollapsing = collapsingItemId === item.id;
  const isDone = item.status === 'done' || isCollapsing;
  const hasTick =
    item.status !== 'archived' && (item.kind === 'task' || variant === 'agenda' || isDone);
  const facts = getItemFacts(item, category, formats, now);
  const isRed = variant === 'agenda' && facts.some((fact) => fact.isDue);
  const spokenParts = [
    item.title,
    item.kind !== 'task' && KIND_LABELS[item.kind],
    stepsText,
    ...facts.map((fact) => fact.spokenText ?? fact.text),
    `priority ${item.priority}`,
  ];

  const priorityBadge = <PriorityBadge priority={item.priority} />;
  const card = (
    <View
      style={[cardStyles.card, styles.card, isRed && styles.due, isSelected && cardStyles.selected]}
    >
      {hasTick && (
        <Tick
          label={`Done: ${item.title}`}
          isChecked={isDone}
          colorHex={category?.colorHex}
          onPress={toggleDone}
        />
      )}
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPerform(item)
        }
        onPress={() => onPress(item.id)}
        style={styles.body}
      >
        {!hasTick && (
          <View style={styles.kindIcon}>
            <Icon
              source={KIND_ICONS[item.kind]}
              color="muted"
              colorHex={category?.colorHex}
              size={sizes.iconLarge}
            />
          </View>
        )}
        <View style={[styles.labels, !isNarrow && styles.wideLabels]}>
          <View style={styles.titleLine}>
            <Text
              variant="rowTitle"
              color={isDone ? 'muted' : 'text'}
              numberOfLines={MAX_TITLE_LINES}
              style={[styles.title, isDone && styles.doneTitle]}
            >
              {item.title}
            </Text>
            {isNarrow && priorityBadge}
          </View>
          {stepsText !== null && (
            <Text variant="bodySmall" color="muted" numberOfLines={1}>
              {stepsText}
            </Text>
          )}
          {facts.length > 0 && <ItemFacts facts={facts} />}
        </View>
        {!isNarrow && priorityBadge}
      </Touchable>
    </View>
  );
  return isCollapsing ? <Collapse>{card}</Collapse> : card;
});

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', padding: 0, paddingLeft: spacing.xs },
  due: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerTint },
  body: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  kindIcon: { width: sizes.touchTarget, alignItems: 'center' },
  labels: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.xxs },
  wideLabels: { paddingRight: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
