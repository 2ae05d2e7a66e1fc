import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { PlaceItemsSheet } from './PlaceItemsSheet';
import { PositionInput } from './PositionInput';
import { RadiusInput } from './RadiusInput';
import { usePlaceForm } from './usePlaceForm';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/places';
import type { Place } from '../../domain/records';
import { formatCount, quoteTitle } from '../../domain/wording';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocationFix } from '../../hooks/useLocationFix';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectPlaceableItems, selectPlaceItemIds } from '../../store/selectors/places';
import { deletePlace, type PlaceFields, savePlace } from '../../store/thunks/places';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { useFeedback } from '../feedback/feedbackContext';
import { TextField } from '../forms/TextField';

interface PlaceSheetProps {
  /** The place to edit; without it the sheet adds one, at the device's position. */
  place?: Place;
  onSaved?: (placeId: string) => void;
  onClose: () => void;
}

export function PlaceSheet({ place, onSaved, onClose }: PlaceSheetProps): ReactElement {
  const store = useAppStore();
  const { showDialog } = useFeedback();
  const showUndoToast = useUndoToast();
  const reading = useLocationFix({ shouldPrompt: !place });
  const { values, errors, isDirty, changeValues, submitForm } = usePlaceForm(place, reading.fix);
  const closeSheet = useDiscardGuard(isDirty, onClose);
  const placeableItems = useAppSelector((state) => selectPlaceableItems(state, place?.id));
  const [isChoosingItems, setIsChoosingItems] = useState(false);

  function saveFields(fields: PlaceFields): void {
    const placeId = store.dispatch(savePlace(fields, place?.id));
    onSaved?.(placeId);
    onClose();
  }

  async function confirmDeletion({ id, name }: Place): Promise<void> {
    const itemCount = selectPlaceItemIds(store.getState(), id).length;
    const choice = await showDialog({
      icon: Trash,
      title: `Delete ${quoteTitle(name)}?`,
      message:
        itemCount > 0
          ? `${formatCount(itemCount, 'item')} tied to it can then be done anywhere.`
          : 'No open item is tied to it.',
      choices: [{ value: 'delete', label: 'Delete', variant: 'danger' }],
    });
    if (!choice) return;
    onClose();
    showUndoToast(`${quoteTitle(name)} deleted`, Trash, store.dispatch(deletePlace(id)));
  }

  return (
    <Sheet
      title={place ? 'Edit place' : 'New place'}
      onClose={closeSheet}
      footer={<Button label="Save place" onPress={() => submitForm(saveFields)} />}
    >
      <TextField
        label="Name"
        placeholder="Home, Office, Gym…"
        autoCapitalize="words"
        maxLength={MAX_PLACE_NAME_LENGTH}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => changeValues({ name })}
      />
      <PositionInput
        coordinatesText={values.coordinatesText}
        reading={reading}
        error={errors.position}
        onChange={(coordinatesText) => changeValues({ coordinatesText })}
      />
      <RadiusInput radiusM={values.radiusM} onChange={(radiusM) => changeValues({ radiusM })} />
      {placeableItems.length > 0 && (
        <RowGroup>
          <Row
            label="Only done here"
            icon={ListChecks}
            value={
              values.itemIds.length > 0 ? formatCount(values.itemIds.length, 'thing') : 'Choose'
            }
            onPress={() => setIsChoosingItems(true)}
          />
        </RowGroup>
      )}
      {place && (
        <RowGroup>
          <Row
            label="Delete place"
            icon={Trash}
            isDestructive
            onPress={() => void confirmDeletion(place)}
          />
        </RowGroup>
      )}
      {isChoosingItems && (
        <PlaceItemsSheet
          items={placeableItems}
          value={values.itemIds}
          onChange={(itemIds) => changeValues({ itemIds })}
          onClose={() => setIsChoosingItems(false)}
        />
      )}
    </Sheet>
  );
}
