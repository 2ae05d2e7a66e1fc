import type { EditableCollection, RecordTypes } from '../../domain/records';
import type { UnpushedRecord } from '../selectors/sync';

const MAX_PUSH_RECORD_COUNT = 1_000;
/** At three bytes a character this is far below the server's 5 MB, and suits a slow network. */
const MAX_PUSH_JSON_LENGTH = 500_000;

/** An item follows its steps, and a capture its items, so no other device sees half of one. */
const PUSH_ORDER: readonly EditableCollection[] = [
  'categories',
  'places',
  'steps',
  'items',
  'captures',
  'pickEvents',
];

type EditableBatch = { [Name in EditableCollection]?: RecordTypes[Name][] };

export function groupByCollection(
  records: readonly Pick<UnpushedRecord, 'collection' | 'record'>[],
): EditableBatch {
  const batch: Record<string, object[]> = {};
  for (const { collection, record } of records) (batch[collection] ??= []).push(record);
  return batch;
}

/** Divides `records` into groups that each fit one push. */
export function splitIntoPushes(records: readonly UnpushedRecord[]): UnpushedRecord[][] {
  const orderedRecords = PUSH_ORDER.flatMap((name) =>
    records.filter(({ collection }) => collection === name),
  );
  const groups: UnpushedRecord[][] = [];
  let group: UnpushedRecord[] = [];
  let groupLength = 0;
  for (const entry of orderedRecords) {
    const length = JSON.stringify(entry.record).length;
    if (group.length === MAX_PUSH_RECORD_COUNT || groupLength + length > MAX_PUSH_JSON_LENGTH) {
      groups.push(group);
      group = [];
      groupLength = 0;
    }
    group.push(entry);
    groupLength += length;
  }
  return group.length > 0 ? [...groups, group] : groups;
}
