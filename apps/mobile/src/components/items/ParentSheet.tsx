import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useMemo } from 'react';

import { KIND_ICONS } from './itemIcons';
import { getParentCandidates, type LinkedItem } from '../../domain/hierarchy';
import { KIND_LABELS } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectItems } from '../../store/selectors/records';
import { IconDisc } from '../common/IconDisc';
import { OptionCard } from '../common/OptionCard';
import { Sheet } from '../common/Sheet';
import { SearchableList } from '../forms/SearchableList';

interface ParentSheetProps {
  itemId: string;
  unsavedItems: readonly LinkedItem[];
  value: string | null;
  onChange: (parentId: string | null) => void;
  onClose: () => void;
}

export function ParentSheet({
  itemId,
  unsavedItems,
  value,
  onChange,
  onClose,
}: ParentSheetProps): ReactElement {
  const savedItems = useAppSelector(selectItems);
  const candidates = useMemo(
    () =>
      getParentCandidates(itemId, [...unsavedItems, ...savedItems]).filter(
        (item) => !('status' in item) || item.status === 'open' || item.id === value,
      ),
    [itemId, savedItems, unsavedItems, value],
  );

  function chooseParent(parentId: string | null): void {
    onChange(parentId);
    onClose();
  }

  return (
    <Sheet title="Part of" subtitle="A project or a goal" isScrollable={false} onClose={onClose}>
      <SearchableList
        searchLabel="Search projects and goals"
        options={candidates}
        firstOption={
          <OptionCard
            title="Nothing"
            leading={<IconDisc icon={Ban} tone="neutral" />}
            isSelected={value === null}
            onPress={() => chooseParent(null)}
          />
        }
        renderOption={(item) => (
          <OptionCard
            title={item.title}
            description={KIND_LABELS[item.kind]}
            leading={<IconDisc icon={KIND_ICONS[item.kind]} />}
            isSelected={item.id === value}
            onPress={() => chooseParent(item.id)}
          />
        )}
        emptyText={
          candidates.length === 0
            ? 'Projects and goals that this can be part of show up here.'
            : 'No project or goal has those words.'
        }
      />
    </Sheet>
  );
}
