import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { HintLine } from '../../components/common/HintLine';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { LocationHint } from '../../components/places/LocationHint';
import { getPlaceIcon } from '../../components/places/placeIcons';
import { PlaceSheet } from '../../components/places/PlaceSheet';
import { findPlaceAt } from '../../domain/places';
import type { LocationReading } from '../../hooks/useLocationFix';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlaces } from '../../store/selectors/records';

interface PlaceInputProps {
  placeId: string | null;
  reading: LocationReading;
  onChange: (placeId: string | null) => void;
}

export function PlaceInput({ placeId, reading, onChange }: PlaceInputProps): ReactElement {
  const places = useAppSelector(selectPlaces);
  const [isAddingPlace, setIsAddingPlace] = useState(false);
  const detectedPlace = reading.fix && findPlaceAt(reading.fix, places);
  const isAtUnsavedPlace = reading.fix !== null && !detectedPlace;
  const hasPlaces = places.length > 0;
  const options = [
    ...places.map((place) => ({
      value: place.id,
      label: place.name,
      icon: place === detectedPlace ? LocateFixed : getPlaceIcon(place.name),
    })),
    { value: null, label: 'Anywhere', icon: Globe },
  ];
  const savePlaceButton = (
    <Button
      label="Save this place"
      variant="link"
      isCompact
      onPress={() => setIsAddingPlace(true)}
    />
  );

  return (
    <>
      <ChipGroup label="Place" options={options} value={placeId} onChange={onChange} />
      {hasPlaces ? (
        <LocationHint
          reading={reading}
          locatedText={
            detectedPlace ? `Looks like you’re at ${detectedPlace.name}` : 'You’re somewhere new'
          }
          fallbackText="Choose your place above."
        >
          {isAtUnsavedPlace && savePlaceButton}
        </LocationHint>
      ) : (
        <HintLine text="Somewhere you often are?">{savePlaceButton}</HintLine>
      )}
      {isAddingPlace && <PlaceSheet onSaved={onChange} onClose={() => setIsAddingPlace(false)} />}
    </>
  );
}
