import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { GAP_PRESETS, MAX_GAP_MINUTES } from '../../domain/gaps';
import { findAdjustments } from '../../domain/pick/adjustments';
import type { Exclusion, PickInputs } from '../../domain/pick/ranking';
import { formatCount } from '../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPlace } from '../../store/selectors/records';
import { choosePickInputs } from '../../store/thunks/pick';

const WIDEN_LABEL = 'Widen time';

interface Offer {
  label: string;
  condition: string;
  obstacle: string;
  itemCount: number;
  changes: Partial<PickInputs>;
}

function describeOffers(offers: Offer[], isOneChangeEnough: boolean): string {
  if (offers.length === 0) {
    return `What’s left needs more than ${MAX_GAP_MINUTES / 60} hours. Give it some smaller steps.`;
  }
  if (!isOneChangeEnough) {
    return `What’s left needs ${offers.map(({ obstacle }) => obstacle).join(' and ')}.`;
  }
  return offers
    .map(({ condition, itemCount }, index) =>
      index === 0
        ? `${condition} you’d have ${formatCount(itemCount, 'thing')} to choose from.`
        : `${condition}, ${formatCount(itemCount, 'thing')}.`,
    )
    .join(' ');
}

interface NothingFitsProps {
  exclusions: readonly Exclusion[];
  minutesAvailable: number;
  onCapture: () => void;
}

export function NothingFits({
  exclusions,
  minutesAvailable,
  onCapture,
}: NothingFitsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { time, energy, place, isOneChangeEnough } = findAdjustments(exclusions);
  const placeName = useAppSelector((state) => selectPlace(state, place?.value)?.name);
  const offers = [
    time && {
      label: WIDEN_LABEL,
      condition: `With ${time.value} minutes`,
      obstacle: 'more time',
      itemCount: time.itemCount,
      changes: { minutesAvailable: time.value },
    },
    energy && {
      label: `Try ${energy.value} energy`,
      condition: `With ${energy.value} energy`,
      obstacle: 'more energy',
      itemCount: energy.itemCount,
      changes: { energy: energy.value },
    },
    place && {
      label: `I’m at ${placeName}`,
      condition: `At ${placeName}`,
      obstacle: 'another place',
      itemCount: place.itemCount,
      changes: { placeId: place.value },
    },
  ].filter((offer) => offer !== null);
  const isLongestGap = minutesAvailable >= MAX_GAP_MINUTES;
  const widerMinutes = GAP_PRESETS.find((minutes) => minutes > minutesAvailable) ?? MAX_GAP_MINUTES;

  return (
    <EmptyState
      isPictureOptional
      icon={Hourglass}
      title="Nothing fits this gap"
      message={describeOffers(offers, isOneChangeEnough)}
    >
      {offers.map(({ label, changes }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => dispatch(choosePickInputs(changes))}
        />
      ))}
      {!time && (
        <Button
          label={WIDEN_LABEL}
          variant="secondary"
          isDisabled={isLongestGap}
          onPress={() => dispatch(choosePickInputs({ minutesAvailable: widerMinutes }))}
        />
      )}
      {isLongestGap && (
        <Text variant="caption" color="muted" align="center">
          {MAX_GAP_MINUTES} minutes is the longest gap.
        </Text>
      )}
      <Button
        label="Capture something"
        variant={offers.length === 0 ? 'primary' : 'secondary'}
        onPress={onCapture}
      />
    </EmptyState>
  );
}
