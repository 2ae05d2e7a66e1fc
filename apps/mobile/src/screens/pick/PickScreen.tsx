import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ExcludedDueLine } from './ExcludedDueLine';
import { FitCount } from './FitCount';
import { InputChips } from './InputChips';
import { NoCandidates } from './NoCandidates';
import { PickInputsForm } from './PickInputsForm';
import { PickResultView } from './PickResultView';
import { type PickMoment, usePickMoment } from './usePickMoment';
import { CaptureNotice } from '../../components/captures/CaptureNotice';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ModalBoundary } from '../../components/common/ModalBoundary';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { isPickableKind } from '../../domain/pick/ranking';
import { useAppDispatch } from '../../hooks/useStore';
import { choosePickInputs, showPickResult } from '../../store/thunks/pick';

function PickContent({ moment }: { moment: PickMoment }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { inputs, ranking, isShowingResult } = moment;
  const { winner } = ranking;
  const isOverLimit = moment.isOverLimit(winner);
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'picks' });
  const header = <TabHeader title="What now?" subtitle="Tell us about this moment." />;

  if (!winner && !ranking.exclusions.some(({ item }) => isPickableKind(item))) {
    return (
      <Screen header={header}>
        <CaptureNotice />
        <NoCandidates moment={moment} />
      </Screen>
    );
  }

  if (!isShowingResult) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <FitCount
              fitCount={ranking.candidates.length}
              remainingPickCount={moment.remainingPickCount}
            />
            <Button
              label="Pick for me"
              icon={Sparkles}
              onPress={isOverLimit ? openPaywall : () => dispatch(showPickResult(inputs))}
            />
          </>
        }
      >
        <CaptureNotice />
        <PickInputsForm
          inputs={inputs}
          reading={moment.reading}
          onChange={(changes) => dispatch(choosePickInputs(changes))}
        />
      </Screen>
    );
  }

  if (winner && !isOverLimit) return <PickResultView winner={winner} moment={moment} />;

  return (
    <Screen header={header}>
      <InputChips moment={moment} />
      {isOverLimit ? (
        <EmptyState
          icon={Crown}
          title="No free Picks left"
          message="They come back next month. Your items and Today are still all yours."
        >
          <Button label="See Meantime Pro" onPress={openPaywall} />
        </EmptyState>
      ) : (
        <NoCandidates moment={moment} />
      )}
      <ExcludedDueLine ranking={ranking} />
    </Screen>
  );
}

export function PickScreen(): ReactElement {
  const moment = usePickMoment();
  const { ranking, isShowingResult } = moment;
  // A pull or the session's expiry can replace the view while its sheets are open.
  const contentKey = [isShowingResult, !ranking.winner, moment.isOverLimit(ranking.winner)].join();
  return (
    <ModalBoundary contentKey={contentKey}>
      <PickContent moment={moment} />
    </ModalBoundary>
  );
}
