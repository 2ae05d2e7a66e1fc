import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';

import type { Item } from '../../domain/records';
import { useAppSelector } from '../../hooks/useStore';
import { selectCategories } from '../../store/selectors/records';
import { sizes } from '../../theme';
import { Button } from '../common/Button';
import { ColorDot } from '../common/ColorDot';
import { Icon } from '../common/Icon';
import { OptionCard } from '../common/OptionCard';
import { Sheet } from '../common/Sheet';
import { SearchableList } from '../forms/SearchableList';

interface PlaceItemsSheetProps {
  items: readonly Item[];
  value: readonly string[];
  onChange: (itemIds: string[]) => void;
  onClose: () => void;
}

/** Chooses which of `items` are tied to a place. */
export function PlaceItemsSheet({
  items,
  value,
  onChange,
  onClose,
}: PlaceItemsSheetProps): ReactElement {
  const categories = useAppSelector(selectCategories);

  function renderOption(item: Item): ReactElement {
    const category = categories.find(({ id }) => id === item.categoryId);
    const isSelected = value.includes(item.id);
    return (
      <OptionCard
        role="checkbox"
        title={item.title}
        description={category?.name}
        leading={category && <ColorDot colorHex={category.colorHex} />}
        trailing={
          isSelected ? undefined : <Icon source={Circle} color="muted" size={sizes.iconLarge} />
        }
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? value.filter((id) => id !== item.id) : [...value, item.id])
        }
      />
    );
  }

  return (
    <Sheet
      title="Only done here"
      subtitle="Pick won’t offer these anywhere else"
      isScrollable={false}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <SearchableList
        searchLabel="Search your things"
        options={items}
        renderOption={renderOption}
        emptyText="Nothing has those words."
      />
    </Sheet>
  );
}
