import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { HintLine } from '../../components/common/HintLine';
import { countUnplannedDueItems, type PlanBlock } from '../../domain/plan';
import { formatCount } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenItems } from '../../store/selectors/records';

interface UnplannedDueLineProps {
  blocks: readonly PlanBlock[];
  now: Date;
}

/** A plan has a maximum size and does not follow new captures, so it can miss due items. */
export function UnplannedDueLine({ blocks, now }: UnplannedDueLineProps): ReactElement | null {
  const navigation = useNavigation();
  const openItems = useAppSelector(selectOpenItems);
  const count = countUnplannedDueItems(openItems, blocks, now);
  if (count === 0) return null;
  return (
    <HintLine
      color="warning"
      text={`${formatCount(count, 'due thing isn’t', 'due things aren’t')} in this plan`}
    >
      <Button
        isCompact
        label="See Today"
        variant="link"
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </HintLine>
  );
}
