import { type Candidate, type PickInputs, type Ranking } from '../../domain/pick/ranking';
import { findPlaceAt } from '../../domain/places';
import { type LocationReading, useLocationFix } from '../../hooks/useLocationFix';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllowances, selectUsualGapMinutes } from '../../store/selectors/account';
import { selectPickSession, selectRanking } from '../../store/selectors/pick';
import { selectPlaces } from '../../store/selectors/records';
import { getPickKey, type PickTarget } from '../../store/thunks/pick';

export interface PickMoment {
  now: Date;
  inputs: PickInputs;
  reading: LocationReading;
  ranking: Ranking;
  isShowingResult: boolean;
  remainingPickCount: number;
  /** Whether showing `candidate` would take a Pick beyond the free limit. */
  isOverLimit: (candidate: Candidate | undefined) => boolean;
}

export function toPickTarget({ item, action }: Candidate): PickTarget {
  return { itemId: item.id, stepId: action.stepId };
}

/** The inputs as chosen or defaulted, and the ranking that they give. */
export function usePickMoment(): PickMoment {
  const now = useNow();
  const reading = useLocationFix();
  const session = useAppSelector((state) => selectPickSession(state, now));
  const energy = useAppSelector((state) => state.pick.energy);
  const usualGapMinutes = useAppSelector(selectUsualGapMinutes);
  const places = useAppSelector(selectPlaces);
  const remainingPickCount = useAppSelector(
    (state) => selectAllowances(state, now).picks.remainingCount,
  );

  const detectedPlace = reading.fix && findPlaceAt(reading.fix, places);
  const { minutesAvailable = usualGapMinutes, placeId = detectedPlace?.id } = session.chosenInputs;
  const inputs = {
    minutesAvailable,
    energy,
    placeId: places.find(({ id }) => id === placeId)?.id ?? null,
  };
  const ranking = useAppSelector((state) => selectRanking(state, now, inputs));

  return {
    now,
    inputs,
    reading,
    ranking,
    isShowingResult: session.isShowingResult,
    remainingPickCount,
    isOverLimit: (candidate) =>
      candidate !== undefined &&
      remainingPickCount === 0 &&
      !session.countedKeys.includes(getPickKey(toPickTarget(candidate))),
  };
}
