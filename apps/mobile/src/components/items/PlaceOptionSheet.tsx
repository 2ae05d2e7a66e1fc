import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { useAppSelector } from '../../hooks/useStore';
import { selectPlaces } from '../../store/selectors/records';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { OptionSheet } from '../forms/OptionSheet';
import { getPlaceIcon } from '../places/placeIcons';
import { PlaceSheet } from '../places/PlaceSheet';

interface PlaceOptionSheetProps {
  value: string | null;
  onChange: (placeId: string | null) => void;
  onClose: () => void;
}

/** Chooses an item's place. A place that is added here becomes the choice. */
export function PlaceOptionSheet(props: PlaceOptionSheetProps): ReactElement {
  const places = useAppSelector(selectPlaces);
  const [isAddingPlace, setIsAddingPlace] = useState(false);
  const options = [
    { value: null, label: 'Anywhere', leading: <IconDisc icon={Globe} tone="neutral" /> },
    ...places.map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <IconDisc icon={getPlaceIcon(name)} />,
    })),
  ];
  return (
    <OptionSheet
      title="Place"
      subtitle="Pick offers it only when you’re there"
      options={options}
      {...props}
    >
      <Button
        label="Add a place"
        icon={Plus}
        variant="link"
        onPress={() => setIsAddingPlace(true)}
      />
      {isAddingPlace && (
        <PlaceSheet onSaved={props.onChange} onClose={() => setIsAddingPlace(false)} />
      )}
    </OptionSheet>
  );
}
