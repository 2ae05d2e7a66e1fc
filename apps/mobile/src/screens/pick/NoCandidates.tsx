import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { NothingFits } from './NothingFits';
import { type PickMoment } from './usePickMoment';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingItems } from '../../components/items/LoadingItems';
import { getEmptyCause } from '../../domain/pick/adjustments';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsAwaitingFirstPull } from '../../store/selectors/sync';
import { restoreSkippedItems } from '../../store/thunks/pick';

export function NoCandidates({ moment }: { moment: PickMoment }): ReactElement {
  const { exclusions } = moment.ranking;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLoading = useAppSelector(selectIsAwaitingFirstPull);
  const openCapture = (): void => navigation.navigate('Tabs', { screen: 'Capture' });
  const openItems = (): void => navigation.navigate('Tabs', { screen: 'Items' });
  const captureButton = (
    <Button label="Capture something" variant="secondary" onPress={openCapture} />
  );

  switch (getEmptyCause(exclusions)) {
    case 'noItems':
      if (isLoading) return <LoadingItems />;
      return (
        <EmptyState
          icon={Sparkles}
          title="Nothing to pick from"
          message="Tell us what’s on your mind, and we’ll find what fits each gap."
        >
          <Button label="Capture something" icon={Mic} onPress={openCapture} />
        </EmptyState>
      );
    case 'onlyGoalsAndIdeas':
      return (
        <EmptyState
          icon={Target}
          title="Only goals and ideas so far"
          message="Pick offers tasks and projects. Open an item to make its next step a task."
        >
          <Button label="See my items" onPress={openItems} />
          {captureButton}
        </EmptyState>
      );
    case 'allSkipped':
      return (
        <EmptyState
          isPictureOptional
          icon={ListChecks}
          title="That’s everything that fits"
          message="You’ve seen it all for this moment. Go round again, or just take the break."
        >
          <Button label="Start over" onPress={() => dispatch(restoreSkippedItems())} />
          {captureButton}
        </EmptyState>
      );
    case 'allPostponed':
      return (
        <EmptyState
          icon={CalendarCheck}
          title="Nothing for today"
          message="Everything on your list is waiting for a later day."
        >
          {captureButton}
        </EmptyState>
      );
    case 'inputs':
      return (
        <NothingFits
          exclusions={exclusions}
          minutesAvailable={moment.inputs.minutesAvailable}
          onCapture={openCapture}
        />
      );
  }
}
