import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputsSheet } from './InputsSheet';
import type { PickMoment } from './usePickMoment';
import { Chip } from '../../components/common/Chip';
import { ENERGY_ICONS } from '../../components/items/itemIcons';
import { getPlaceIcon } from '../../components/places/placeIcons';
import { ENERGY_LABELS } from '../../domain/wording';
import { useIsNarrowWindow } from '../../hooks/useCompactWindow';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlace } from '../../store/selectors/records';
import { spacing } from '../../theme';

/** The three inputs in brief. Each opens the sheet that changes them. */
export function InputChips({ moment }: { moment: PickMoment }): ReactElement {
  const { minutesAvailable, energy, placeId } = moment.inputs;
  const place = useAppSelector((state) => selectPlace(state, placeId));
  const [isEditing, setIsEditing] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const chips = [
    { name: 'Time', label: `${minutesAvailable} min`, icon: Clock },
    { name: 'Energy', label: ENERGY_LABELS[energy], icon: ENERGY_ICONS[energy] },
    {
      name: 'Place',
      label: place?.name ?? 'Anywhere',
      icon: place ? getPlaceIcon(place.name) : Globe,
    },
  ];
  return (
    <View style={styles.chips}>
      {chips.map(({ name, label, icon }) => (
        <Chip
          key={name}
          label={label}
          icon={isNarrow ? undefined : icon}
          accessibilityLabel={`${name}, ${label}`}
          onPress={() => setIsEditing(true)}
          style={styles.chip}
        />
      ))}
      {isEditing && <InputsSheet moment={moment} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
