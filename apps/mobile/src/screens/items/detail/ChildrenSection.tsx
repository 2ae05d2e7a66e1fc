import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { NoticeCard } from '../../../components/common/NoticeCard';
import { Ring } from '../../../components/common/Ring';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { ItemRow } from '../../../components/items/ItemRow';
import { canHaveChildren } from '../../../domain/hierarchy';
import type { Item } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useStore';
import { selectChildren } from '../../../store/selectors/itemList';
import { sizes, spacing } from '../../../theme';
import { NewItemSheet } from '../NewItemSheet';

const PAGE_SIZE = 10;

interface ChildrenSectionProps {
  parent: Item;
  onOpenItem: (itemId: string) => void;
}

/** The items that are part of `parent`, and its progress. Archived ones do not count. */
export function ChildrenSection({ parent, onOpenItem }: ChildrenSectionProps): ReactElement | null {
  const children = useAppSelector((state) => selectChildren(state, parent.id));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [isAdding, setIsAdding] = useState(false);
  const isContainer = canHaveChildren(parent.kind);
  if (!isContainer && children.length === 0) return null;

  const doneCount = children.filter(({ status }) => status === 'done').length;
  const totalCount = children.filter(({ status }) => status !== 'archived').length;
  const addButton = (
    <Button
      isCompact
      variant="link"
      icon={Plus}
      label="Add a task"
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <Section title={`In this ${parent.kind}`} action={isContainer && addButton}>
      {children.length === 0 && (
        <NoticeCard
          icon={ListChecks}
          tone="neutral"
          title="No tasks yet"
          message="They show up here, with your progress."
        />
      )}
      {totalCount > 0 && (
        <View style={styles.progress}>
          <Ring fraction={doneCount / totalCount} size={sizes.iconLarge} strokeWidth={spacing.xs} />
          <Text variant="label">{`${doneCount} of ${totalCount} done`}</Text>
        </View>
      )}
      {children.slice(0, shownCount).map(({ id }) => (
        <ItemRow key={id} isKeptWhenDone itemId={id} onPress={onOpenItem} />
      ))}
      {children.length > shownCount && (
        <Button
          isCompact
          variant="secondary"
          label="Show more"
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
      {isAdding && (
        <NewItemSheet
          defaults={{ kind: 'task', categoryId: parent.categoryId, parentId: parent.id }}
          onOpenItem={onOpenItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
