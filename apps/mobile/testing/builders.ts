import { createSequentialId } from '../dev/fakes/createSequentialId';
import { toDayKey } from '../src/domain/calendar';
import type {
  Capture,
  Category,
  DailyPlan,
  Item,
  NextStep,
  PickEvent,
  Place,
  PlanEntry,
  Proposal,
  SortResult,
} from '../src/domain/records';

const CREATED_AT = '2026-01-01T09:00:00.000Z';

function buildBase(): Pick<Item, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'> {
  return {
    id: createSequentialId(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
  };
}

/** The fields that an item and a proposal share. */
const TASK_FIELDS = {
  kind: 'task',
  title: 'Water the plants',
  notes: null,
  categoryId: null,
  priority: 3,
  estimatedMinutes: 10,
  energy: 'low',
  placeId: null,
  parentId: null,
  deadline: null,
  deadlineDate: null,
  postponedUntil: null,
} as const;

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    ...buildBase(),
    ...TASK_FIELDS,
    captureId: null,
    reminder: 'none',
    status: 'open',
    ...overrides,
  };
}

export function buildStep(item: Pick<Item, 'id'>, overrides: Partial<NextStep> = {}): NextStep {
  return {
    ...buildBase(),
    itemId: item.id,
    text: 'Fill the watering can',
    minutes: 10,
    order: 0,
    done: false,
    aiGenerated: true,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { ...buildBase(), name: 'Garden', colorHex: '#10B981', sortOrder: 0, ...overrides };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return { ...buildBase(), name: 'Home', lat: 51.5, lng: -0.12, radiusM: 150, ...overrides };
}

export function buildCapture(overrides: Partial<Capture> = {}): Capture {
  return {
    ...buildBase(),
    rawText: 'water the plants',
    source: 'text',
    state: 'pending',
    errorMessage: null,
    ...overrides,
  };
}

export function buildProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    id: createSequentialId(),
    ...TASK_FIELDS,
    duplicateOfId: null,
    steps: [{ id: createSequentialId(), text: 'Fill the watering can', minutes: 10 }],
    ...overrides,
  };
}

export function buildSortResult(capture: Pick<Capture, 'id'>, items: Proposal[]): SortResult {
  return { ...buildBase(), id: capture.id, captureId: capture.id, items };
}

export function buildPickEvent(overrides: Partial<PickEvent> = {}): PickEvent {
  return {
    ...buildBase(),
    itemId: createSequentialId(),
    stepId: null,
    minutesAvail: 15,
    energy: 'low',
    placeId: null,
    outcome: 'shown',
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildPlanEntry(
  item: Pick<Item, 'id'>,
  overrides: Partial<PlanEntry> = {},
): PlanEntry {
  return { itemId: item.id, stepId: null, startTime: '11:00', minutes: 10, ...overrides };
}

export function buildDailyPlan(overrides: Partial<DailyPlan> = {}): DailyPlan {
  return {
    ...buildBase(),
    date: toDayKey(new Date()),
    entries: [],
    regenCount: 0,
    regenerationsLeft: 3,
    isDayNearlyOver: false,
    ...overrides,
  };
}
