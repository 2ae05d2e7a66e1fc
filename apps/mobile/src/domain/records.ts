/** The record types, generated from the server's OpenAPI file, and the collections that hold them. */
import type {
  Capture,
  Category,
  DailyPlan,
  Item,
  NextStep,
  PickEvent,
  Place,
  SortResult,
} from '../api/generated/types.gen';

export type {
  Capture,
  Category,
  DailyPlan,
  Entitlement,
  Item,
  NextStep,
  PickEvent,
  Place,
  PlanEntry,
  Proposal,
  SortResult,
  Usage,
  User,
} from '../api/generated/types.gen';

export type ItemKind = Item['kind'];
export type ItemStatus = Item['status'];
export type Energy = Item['energy'];
export type Reminder = Item['reminder'];

export const ITEM_KINDS: readonly ItemKind[] = ['task', 'project', 'goal', 'idea'];

/** In ascending order. */
export const ENERGIES: readonly Energy[] = ['low', 'medium', 'high'];

export interface RecordTypes {
  items: Item;
  steps: NextStep;
  categories: Category;
  places: Place;
  captures: Capture;
  pickEvents: PickEvent;
  sortResults: SortResult;
  dailyPlans: DailyPlan;
}

/** The collections that a device writes. The server alone writes the others. */
export const EDITABLE_COLLECTIONS = [
  'items',
  'steps',
  'categories',
  'places',
  'captures',
  'pickEvents',
] as const;

export const COLLECTIONS = [...EDITABLE_COLLECTIONS, 'sortResults', 'dailyPlans'] as const;

export type EditableCollection = (typeof EDITABLE_COLLECTIONS)[number];
export type Collection = (typeof COLLECTIONS)[number];

export type RecordMap<Value> = ReadonlyMap<string, Value>;
export type RecordBatch = { [Name in Collection]?: readonly RecordTypes[Name][] };

/** Each item's steps that are not deleted, in their order. */
export type StepsByItemId = RecordMap<readonly NextStep[]>;

export type Timestamps = Pick<Item, 'createdAt' | 'updatedAt' | 'deletedAt'>;

export function isLive(record: Pick<Timestamps, 'deletedAt'>): boolean {
  return record.deletedAt === null;
}

/** A reference to a missing or deleted record reads as none. */
export function getLiveRecord<Value extends Timestamps>(
  records: RecordMap<Value>,
  id: string | null | undefined,
): Value | undefined {
  const record = id ? records.get(id) : undefined;
  return record && isLive(record) ? record : undefined;
}

export function getLiveRecords<Value extends Timestamps>(records: RecordMap<Value>): Value[] {
  return [...records.values()].filter(isLive);
}
