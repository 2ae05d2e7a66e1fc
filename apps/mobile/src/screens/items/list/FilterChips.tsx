import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { OptionSheet, type SheetOption } from '../../../components/forms/OptionSheet';
import { KIND_ICONS } from '../../../components/items/itemIcons';
import { useCategoryOptions } from '../../../components/items/useCategoryOptions';
import { type ItemFilter, UNCATEGORIZED } from '../../../domain/itemList';
import { ITEM_KINDS, type ItemKind, type ItemStatus } from '../../../domain/records';
import { KIND_LABELS, STATUS_LABELS } from '../../../domain/wording';
import { sizes, spacing } from '../../../theme';

const ANY_ICON = <IconDisc icon={List} tone="neutral" />;

const STATUS_OPTIONS: SheetOption<ItemStatus | null>[] = [
  { value: 'open', label: STATUS_LABELS.open, leading: <IconDisc icon={Circle} /> },
  { value: 'done', label: STATUS_LABELS.done, leading: <IconDisc icon={CircleCheck} /> },
  { value: 'archived', label: STATUS_LABELS.archived, leading: <IconDisc icon={Archive} /> },
  { value: null, label: 'Any status', leading: ANY_ICON },
];

const KIND_OPTIONS: SheetOption<ItemKind | null>[] = [
  { value: null, label: 'Any kind', leading: ANY_ICON },
  ...ITEM_KINDS.map((kind) => ({
    value: kind,
    label: `${KIND_LABELS[kind]}s`,
    leading: <IconDisc icon={KIND_ICONS[kind]} />,
  })),
];

interface FilterChipProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChip<Value extends string | null>(props: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label ?? props.title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${props.title} filter, ${label}`}
        trailingIcon={ChevronDown}
        isSelected={props.value !== null}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface FilterChipsProps {
  filter: ItemFilter;
  onChange: (changes: Partial<ItemFilter>) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const categoryOptions = [
    {
      value: null,
      label: 'Any category',
      leading: <Icon source={List} color="muted" size={sizes.iconSmall} />,
    },
    ...useCategoryOptions(),
    {
      value: UNCATEGORIZED,
      label: 'No category',
      leading: <Icon source={Circle} color="muted" size={sizes.iconSmall} />,
    },
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterChip
        title="Kind"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <FilterChip
        title="Category"
        options={categoryOptions}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.page },
  chip: { gap: spacing.xs },
});
