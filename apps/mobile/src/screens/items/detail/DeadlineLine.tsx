import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { getDateFact, ItemFacts } from '../../../components/items/ItemFacts';
import { describeDeadline } from '../../../domain/dateFormats';
import { resolveDeadline } from '../../../domain/deadlines';
import type { Item } from '../../../domain/records';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { useNow } from '../../../hooks/useNow';

const NO_DEADLINE_FACT = { text: 'No deadline', icon: CalendarClock };

/**
 * Repeats the deadline under the title, because the deadline's card is off screen. The line is
 * always present, so that the form does not shift when that card's toggle is pressed.
 */
export function DeadlineLine({ item }: { item: Item }): ReactElement {
  const formats = useDateFormats();
  const now = useNow();
  const deadline = resolveDeadline(item);
  const fact = getDateFact(item, formats, now) ?? NO_DEADLINE_FACT;
  const text =
    deadline && item.status === 'open' ? describeDeadline(deadline, formats, now) : fact.text;
  return <ItemFacts facts={[{ ...fact, text }]} />;
}
