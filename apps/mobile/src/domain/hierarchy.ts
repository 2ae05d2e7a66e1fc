/** The parent links between items. */
import type { Item, ItemKind } from './records';

export type LinkedItem = Pick<Item, 'id' | 'kind' | 'title' | 'parentId'>;

export function canHaveChildren(kind: ItemKind): boolean {
  return kind === 'project' || kind === 'goal';
}

/** Returns `itemId` and the ids below it. Two devices can link items into a cycle; it ends there. */
function getSubtreeIds(itemId: string, items: readonly LinkedItem[]): Set<string> {
  const childIdsByParentId = new Map<string, string[]>();
  for (const { id, parentId } of items) {
    if (parentId === null) continue;
    const childIds = childIdsByParentId.get(parentId) ?? [];
    childIds.push(id);
    childIdsByParentId.set(parentId, childIds);
  }
  const subtreeIds = new Set([itemId]);
  // Iterating over a Set also visits the values that are added meanwhile, once each.
  for (const id of subtreeIds) {
    for (const childId of childIdsByParentId.get(id) ?? []) subtreeIds.add(childId);
  }
  return subtreeIds;
}

/** The projects and goals among `items` that would not make the item its own ancestor. */
export function getParentCandidates<Value extends LinkedItem>(
  itemId: string,
  items: readonly Value[],
): Value[] {
  const subtreeIds = getSubtreeIds(itemId, items);
  return items.filter(({ id, kind }) => canHaveChildren(kind) && !subtreeIds.has(id));
}
