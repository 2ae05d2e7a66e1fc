import type { ReactElement } from 'react';

import { getDateFact, ItemFacts } from '../../../components/items/ItemFacts';
import { describeDeadline } from '../../../domain/dateFormats';
import { resolveDeadline } from '../../../domain/deadlines';
import type { Item } from '../../../domain/records';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { useNow } from '../../../hooks/useNow';

/** Repeats an open item's deadline under its title, because the deadline's card is off screen. */
export function DeadlineLine({ item }: { item: Item }): ReactElement | null {
  const formats = useDateFormats();
  const now = useNow();
  const deadline = resolveDeadline(item);
  if (!deadline || item.status !== 'open') return null;
  const text = describeDeadline(deadline, formats, now);
  return <ItemFacts facts={[{ ...getDateFact(item, formats, now), text }]} />;
}
