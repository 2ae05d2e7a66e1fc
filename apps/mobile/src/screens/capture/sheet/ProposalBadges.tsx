import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { type ItemFact, ItemFacts } from '../../../components/items/ItemFacts';
import { ENERGY_ICONS, KIND_ICONS } from '../../../components/items/itemIcons';
import { PriorityBadge } from '../../../components/items/PriorityBadge';
import { getPlaceIcon } from '../../../components/places/placeIcons';
import { toLocalDate } from '../../../domain/calendar';
import { resolveDeadline } from '../../../domain/deadlines';
import type { ReviewedProposal } from '../../../domain/proposals';
import { getActivePostponement } from '../../../domain/schedule';
import { ENERGY_LABELS, KIND_LABELS } from '../../../domain/wording';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCategory, selectItem, selectPlace } from '../../../store/selectors/records';
import { spacing } from '../../../theme';

interface ProposalBadgesProps {
  proposal: ReviewedProposal;
  /** The parent's title, where the parent is a proposal too. */
  proposedParentTitle: string | undefined;
}

/** What the sorter decided: badges for what the thing is, and a line for when Pick offers it. */
export function ProposalBadges({
  proposal,
  proposedParentTitle,
}: ProposalBadgesProps): ReactElement {
  const formats = useDateFormats();
  const now = useNow();
  const category = useAppSelector((state) => selectCategory(state, proposal.categoryId));
  const place = useAppSelector((state) => selectPlace(state, proposal.placeId));
  const parentTitle = useAppSelector(
    (state) => proposedParentTitle ?? selectItem(state, proposal.parentId)?.title,
  );
  const isDuplicate = useAppSelector(
    (state) => selectItem(state, proposal.duplicateOfId)?.status === 'open',
  );
  const deadline = resolveDeadline(proposal);
  const dueDate = deadline && new Date(deadline.dueAt);
  const dueTimeText = dueDate && deadline.hasClockTime ? ` ${formats.formatTime(dueDate)}` : '';
  const startDay = getActivePostponement(proposal, now);

  const facts: ItemFact[] = [
    { text: `${ENERGY_LABELS[proposal.energy]} energy`, icon: ENERGY_ICONS[proposal.energy] },
  ];
  if (place) facts.push({ text: place.name, icon: getPlaceIcon(place.name) });
  if (startDay) {
    const dayText = formats.formatDate(toLocalDate(startDay), now);
    facts.push({ text: `Not before ${dayText}`, icon: Hourglass });
  }
  if (parentTitle) facts.push({ text: `Part of ${parentTitle}`, icon: Layers });

  return (
    <>
      <View style={styles.badges}>
        <Badge label={KIND_LABELS[proposal.kind]} icon={KIND_ICONS[proposal.kind]} />
        {category && <Badge label={category.name} dotColorHex={category.colorHex} />}
        <PriorityBadge priority={proposal.priority} />
        {dueDate && (
          <Badge
            label={formats.formatDate(dueDate, now) + dueTimeText}
            icon={CalendarClock}
            tone={dueDate <= now ? 'danger' : 'link'}
          />
        )}
        {isDuplicate && <Badge label="Already on your list" icon={Copy} tone="warning" />}
      </View>
      <ItemFacts facts={facts} />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
});
