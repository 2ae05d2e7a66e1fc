import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../domain/calendar';
import type { DateFormats } from '../../domain/dateFormats';
import { getUrgency, getUrgencyBounds, isDue, resolveDeadline } from '../../domain/deadlines';
import type { Category, Item } from '../../domain/records';
import { getActivePostponement } from '../../domain/schedule';
import { formatMinutes } from '../../domain/wording';
import { sizes, spacing } from '../../theme';
import { ColorDot } from '../common/ColorDot';
import { Icon, type IconSource } from '../common/Icon';
import { Text } from '../common/Text';

export interface ItemFact {
  text: string;
  /** What a screen reader says, where the icon or the colour carries part of the meaning. */
  spokenText?: string;
  icon?: IconSource;
  dotColorHex?: string;
  isDue?: boolean;
}

export function getDateFact(item: Item, formats: DateFormats, now: Date): ItemFact | null {
  const deadline = resolveDeadline(item);
  if (deadline) {
    const text = formats.formatDeadline(deadline, now);
    const urgency = item.status === 'open' ? getUrgency(deadline, getUrgencyBounds(now)) : 'none';
    return {
      text,
      spokenText: `${urgency === 'overdue' ? 'overdue since' : 'due'} ${text}`,
      icon: item.reminder === 'none' ? CalendarClock : Bell,
      isDue: isDue(urgency),
    };
  }
  const day = getActivePostponement(item, now);
  if (!day) return null;
  return { text: `From ${formats.formatRelativeDay(toLocalDate(day), now)}`, icon: Hourglass };
}

export function getItemFacts(
  item: Item,
  category: Category | undefined,
  formats: DateFormats,
  now: Date,
): ItemFact[] {
  const facts = [
    category && { text: category.name, dotColorHex: category.colorHex },
    getDateFact(item, formats, now),
    item.estimatedMinutes !== null && { text: formatMinutes(item.estimatedMinutes), icon: Clock },
    item.status === 'archived' && { text: 'Archived', icon: Archive },
  ];
  return facts.filter((fact) => !!fact);
}

/** The small line under an item's title. */
export function ItemFacts({ facts }: { facts: readonly ItemFact[] }): ReactElement {
  return (
    <View style={styles.line}>
      {facts.map((fact, index) => {
        const color = fact.isDue ? 'danger' : 'muted';
        return (
          // Keyed by index, so that a recycled row reuses its views.
          <View key={index} style={styles.fact}>
            {fact.dotColorHex && <ColorDot colorHex={fact.dotColorHex} />}
            {fact.icon && <Icon source={fact.icon} color={color} size={sizes.iconSmall} />}
            <Text variant="caption" color={color} numberOfLines={1} style={styles.text}>
              {fact.text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
