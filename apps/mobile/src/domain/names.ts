import { normalizeSearchText } from './search';

interface NamedRecord {
  name: string;
}

/**
 * Returns what is wrong with the `name` of a category or a place, in the user's words. The name of
 * `editedRecord` is always valid, because two devices can add the same one.
 */
export function getNameError(
  noun: 'category' | 'place',
  name: string,
  records: readonly NamedRecord[],
  editedRecord: NamedRecord | undefined,
): string | undefined {
  if (name === '') return `Give this ${noun} a name.`;
  if (name === editedRecord?.name) return undefined;
  const isTaken = records.some(
    (record) =>
      record !== editedRecord && normalizeSearchText(record.name) === normalizeSearchText(name),
  );
  return isTaken ? `You already have a ${noun} with this name.` : undefined;
}
