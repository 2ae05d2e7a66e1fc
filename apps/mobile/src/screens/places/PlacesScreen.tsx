import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ModalBoundary } from '../../components/common/ModalBoundary';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { LocationHint } from '../../components/places/LocationHint';
import { getPlaceIcon } from '../../components/places/placeIcons';
import { PlaceSheet } from '../../components/places/PlaceSheet';
import { findPlaceAt } from '../../domain/places';
import { useLocationFix } from '../../hooks/useLocationFix';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlaces } from '../../store/selectors/records';

export function PlacesScreen(): ReactElement {
  const places = useAppSelector(selectPlaces);
  const reading = useLocationFix();
  const [isAdding, setIsAdding] = useState(false);
  const [editedPlaceId, setEditedPlaceId] = useState<string | null>(null);
  const editedPlace = places.find(({ id }) => id === editedPlaceId);
  const currentPlace = reading.fix && findPlaceAt(reading.fix, places);
  const addPlace = (): void => setIsAdding(true);

  return (
    <Screen
      header={
        <StackHeader
          title="Places"
          action={<IconButton icon={Plus} label="Add place" variant="tinted" onPress={addPlace} />}
        />
      }
    >
      {places.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No places yet"
          message="Save where you often are, and Pick offers what can be done there."
        >
          <Button label="Add a place" onPress={addPlace} />
        </EmptyState>
      ) : (
        <>
          <RowGroup>
            {places.map((place) => (
              <Row
                key={place.id}
                label={place.name}
                icon={getPlaceIcon(place.name)}
                value={place === currentPlace ? undefined : `${place.radiusM} m radius`}
                accessory={place === currentPlace && <Badge tone="accent" label="You’re here" />}
                onPress={() => setEditedPlaceId(place.id)}
              />
            ))}
          </RowGroup>
          <LocationHint
            reading={reading}
            locatedText="Meantime checks where you are only while it’s open."
            fallbackText="You can choose a place by hand in Pick."
          />
        </>
      )}
      {isAdding && <PlaceSheet onClose={() => setIsAdding(false)} />}
      <ModalBoundary contentKey={editedPlace?.id}>
        {editedPlace && <PlaceSheet place={editedPlace} onClose={() => setEditedPlaceId(null)} />}
      </ModalBoundary>
    </Screen>
  );
}
