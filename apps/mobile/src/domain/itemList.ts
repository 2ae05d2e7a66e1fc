/** The order, filters and search of the Items list. */
import { resolveDeadline } from './deadlines';
import {
  type Category,
  getLiveRecord,
  type Item,
  type ItemKind,
  type ItemStatus,
  type NextStep,
  type RecordMap,
  type StepsByItemId,
} from './records';
import { containsTerms, normalizeSearchText, parseSearchTerms } from './search';

/** The `categoryId` of a filter for items with no category. */
export const UNCATEGORIZED = 'uncategorized';

/** A null field matches every item. */
export interface ItemFilter {
  status: ItemStatus | null;
  kind: ItemKind | null;
  categoryId: string | null;
  query: string;
}

export const DEFAULT_FILTER: ItemFilter = {
  status: 'open',
  kind: null,
  categoryId: null,
  query: '',
};

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;
const SOON_RANK = 0;
const CLOSED_RANK = 5;

/**
 * Open items come first: those due before `soonEnd` by deadline, then the others by priority,
 * deadline and the newest first. Done and archived items follow, the latest change first.
 */
export function sortItems(items: readonly Item[], soonEnd: number): Item[] {
  const entries = items.map((item) => {
    if (item.status !== 'open') {
      return {
        item,
        rank: CLOSED_RANK,
        dueAt: NO_DEADLINE,
        priority: 0,
        time: Date.parse(item.updatedAt),
      };
    }
    const dueAt = resolveDeadline(item)?.dueAt ?? NO_DEADLINE;
    const rank = dueAt < soonEnd ? SOON_RANK : item.priority;
    return { item, rank, dueAt, priority: item.priority, time: Date.parse(item.createdAt) };
  });
  entries.sort(
    (first, second) =>
      first.rank - second.rank ||
      first.dueAt - second.dueAt ||
      first.priority - second.priority ||
      second.time - first.time ||
      (first.item.id < second.item.id ? -1 : 1),
  );
  return entries.map(({ item }) => item);
}

/** Records are immutable, so an entry is valid for as long as the item has the same steps array. */
const searchTextCache = new WeakMap<Item, { steps?: readonly NextStep[]; text: string }>();

function getSearchText(item: Item, steps: readonly NextStep[] | undefined): string {
  const cached = searchTextCache.get(item);
  if (cached && cached.steps === steps) return cached.text;
  let rawText = `${item.title}\n${item.notes ?? ''}`;
  for (const step of steps ?? []) rawText += `\n${step.text}`;
  const text = normalizeSearchText(rawText);
  searchTextCache.set(item, { steps, text });
  return text;
}

export function filterItems(
  items: readonly Item[],
  { status, kind, categoryId, query }: ItemFilter,
  stepsByItemId: StepsByItemId,
  categories: RecordMap<Category>,
): Item[] {
  const terms = parseSearchTerms(query);
  return items.filter(
    (item) =>
      (status === null || item.status === status) &&
      (kind === null || item.kind === kind) &&
      (categoryId === null ||
        (getLiveRecord(categories, item.categoryId)?.id ?? UNCATEGORIZED) === categoryId) &&
      (terms.length === 0 || containsTerms(getSearchText(item, stepsByItemId.get(item.id)), terms)),
  );
}

/** True when `filter` asks for more than a status. */
export function isNarrowed({ kind, categoryId, query }: ItemFilter): boolean {
  return kind !== null || categoryId !== null || query.trim() !== '';
}
