import { useIsFocused } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOutLeft } from 'react-native-reanimated';

import { ExcludedDueLine } from './ExcludedDueLine';
import { describeRemainingPicks } from './FitCount';
import { InputChips } from './InputChips';
import { PickCard } from './PickCard';
import { usePickActions } from './usePickActions';
import { type PickMoment, toPickTarget } from './usePickMoment';
import { WinReasons } from './WinReasons';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import type { Candidate } from '../../domain/pick/ranking';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import { countShownPick, getPickKey, restartPick } from '../../store/thunks/pick';
import { durations, spacing } from '../../theme';

interface PickResultViewProps {
  winner: Candidate;
  moment: PickMoment;
}

export function PickResultView({ winner, moment }: PickResultViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const actions = usePickActions(winner, moment);
  const { inputs, ranking, remainingPickCount } = moment;
  const candidateCount = ranking.candidates.length;

  // A card that changes behind another screen has not been shown yet.
  useEffect(() => {
    if (isFocused) dispatch(countShownPick(toPickTarget(winner), inputs));
  }, [dispatch, inputs, isFocused, winner]);

  useChangeAnnouncement(isFocused ? winner.action.text : undefined);

  const standing =
    candidateCount === 1
      ? 'The one that fits'
      : `The best fit of ${candidateCount.toLocaleString('en')}`;
  return (
    <Screen
      header={
        <TabHeader
          title="Do this"
          subtitle={standing + describeRemainingPicks(remainingPickCount)}
          action={
            <IconButton icon={RotateCcw} label="New gap" onPress={() => dispatch(restartPick())} />
          }
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label="Skip"
            variant="secondary"
            onPress={actions.skipItem}
            style={styles.sideButton}
          />
          <Button label="Do it" icon={Play} onPress={actions.startStep} style={styles.mainButton} />
          <Button
            label="Done"
            variant="secondary"
            onPress={actions.finishStep}
            style={styles.sideButton}
          />
        </View>
      }
    >
      <InputChips moment={moment} />
      <Animated.View
        key={getPickKey(toPickTarget(winner))}
        entering={FadeInDown.duration(durations.normal)}
        exiting={FadeOutLeft.duration(durations.fast)}
      >
        <PickCard
          candidate={winner}
          minutesAvailable={inputs.minutesAvailable}
          onPress={actions.openItem}
        />
      </Animated.View>
      <WinReasons
        winner={winner}
        moment={moment}
        action={
          <Button
            label="Not today"
            icon={CalendarClock}
            variant="secondary"
            isCompact
            onPress={actions.setAsideItem}
          />
        }
      />
      <ExcludedDueLine ranking={ranking} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sideButton: { flexGrow: 1 },
  mainButton: { flexGrow: 5 },
});
