import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { EstimateSheet } from './EstimateSheet';
import { ENERGY_ICONS } from './itemIcons';
import { ParentSheet } from './ParentSheet';
import { PlaceOptionSheet } from './PlaceOptionSheet';
import { useCategoryOptions } from './useCategoryOptions';
import type { LinkedItem } from '../../domain/hierarchy';
import { ENERGIES, type Energy, type Item } from '../../domain/records';
import { ENERGY_LABELS, formatMinutes } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategory, selectItem, selectPlace } from '../../store/selectors/records';
import { ColorDot } from '../common/ColorDot';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { OptionSheet } from '../forms/OptionSheet';

export type ItemDetails = Pick<
  Item,
  'categoryId' | 'estimatedMinutes' | 'energy' | 'placeId' | 'parentId'
>;

const NO_ITEMS: readonly LinkedItem[] = [];

const ENERGY_DESCRIPTIONS: Record<Energy, string> = {
  low: 'Fine when you’re tired',
  medium: 'Needs some attention',
  high: 'Needs you at your best',
};

const ENERGY_OPTIONS = ENERGIES.map((energy) => ({
  value: energy,
  label: ENERGY_LABELS[energy],
  description: ENERGY_DESCRIPTIONS[energy],
  leading: <IconDisc icon={ENERGY_ICONS[energy]} />,
}));

interface DetailRowsProps {
  value: ItemDetails & Pick<Item, 'id'>;
  onChange: (changes: Partial<ItemDetails>) => void;
  /** Items that can be the parent although they are not in the store, such as proposals. */
  unsavedItems?: readonly LinkedItem[];
}

export function DetailRows({
  value,
  onChange,
  unsavedItems = NO_ITEMS,
}: DetailRowsProps): ReactElement {
  const [openField, setOpenField] = useState<keyof ItemDetails | null>(null);
  const categoryOptions = useCategoryOptions();
  const category = useAppSelector((state) => selectCategory(state, value.categoryId));
  const place = useAppSelector((state) => selectPlace(state, value.placeId));
  const savedParent = useAppSelector((state) => selectItem(state, value.parentId));
  const parent = unsavedItems.find(({ id }) => id === value.parentId) ?? savedParent;
  const closeSheet = (): void => setOpenField(null);

  return (
    <Section title="Details">
      <RowGroup>
        <Row
          icon={Tag}
          label="Category"
          value={category?.name ?? 'None'}
          accessory={category && <ColorDot colorHex={category.colorHex} />}
          onPress={() => setOpenField('categoryId')}
        />
        <Row
          icon={Clock}
          label="Takes about"
          value={
            value.estimatedMinutes === null ? 'Not set' : formatMinutes(value.estimatedMinutes)
          }
          onPress={() => setOpenField('estimatedMinutes')}
        />
        <Row
          icon={ENERGY_ICONS[value.energy]}
          label="Energy"
          value={ENERGY_LABELS[value.energy]}
          onPress={() => setOpenField('energy')}
        />
        <Row
          icon={MapPin}
          label="Place"
          value={place?.name ?? 'Anywhere'}
          onPress={() => setOpenField('placeId')}
        />
        <Row
          icon={Layers}
          label="Part of"
          value={parent?.title ?? 'Nothing'}
          onPress={() => setOpenField('parentId')}
        />
      </RowGroup>
      {openField === 'categoryId' && (
        <OptionSheet
          title="Category"
          options={[...categoryOptions, { value: null, label: 'None' }]}
          value={category?.id ?? null}
          onChange={(categoryId) => onChange({ categoryId })}
          onClose={closeSheet}
        />
      )}
      {openField === 'estimatedMinutes' && (
        <EstimateSheet
          value={value.estimatedMinutes}
          onChange={(estimatedMinutes) => onChange({ estimatedMinutes })}
          onClose={closeSheet}
        />
      )}
      {openField === 'energy' && (
        <OptionSheet
          title="Energy"
          subtitle="The least you need to do it"
          options={ENERGY_OPTIONS}
          value={value.energy}
          onChange={(energy) => onChange({ energy })}
          onClose={closeSheet}
        />
      )}
      {openField === 'placeId' && (
        <PlaceOptionSheet
          value={place?.id ?? null}
          onChange={(placeId) => onChange({ placeId })}
          onClose={closeSheet}
        />
      )}
      {openField === 'parentId' && (
        <ParentSheet
          itemId={value.id}
          unsavedItems={unsavedItems}
          value={parent?.id ?? null}
          onChange={(parentId) => onChange({ parentId })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
