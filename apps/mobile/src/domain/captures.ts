/** The rules of a capture: its text, its status, and the items that it gives without sorting. */
import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';

import { normalizeLine, shortenToTitle } from './itemFields';
import type { Capture, Item, SortResult } from './records';
import { CaptureSchema } from '../api/generated/schemas.gen';

export const MAX_CAPTURE_LENGTH: number = CaptureSchema.properties.rawText.maxLength;

/** The `errorMessage` of a capture in which the sorter found no item. The worker writes it too. */
export const NOTHING_FOUND = 'nothing_found';

const LIST_MARKER_PATTERN = /^(?:(?:[-*+–—]|\d{1,3}[.)])(?: |$)|[•◦▪☐] ?)?(?:\[ ?\] ?)?/;

export type CaptureStatus = 'sorting' | 'ready' | 'waiting' | 'failed' | 'nothingFound' | 'sorted';

export type CaptureTextError = 'empty' | 'tooLong';

/** Counts code points, as the server does, without the whitespace around `text`. */
export function getCaptureLength(text: string): number {
  return [...text.trim()].length;
}

export function getCaptureTextError(text: string): CaptureTextError | null {
  const length = getCaptureLength(text);
  if (length === 0) return 'empty';
  return length > MAX_CAPTURE_LENGTH ? 'tooLong' : null;
}

/**
 * A review with unsaved edits stays ready whatever the worker or another device does to the
 * capture meanwhile, so that those edits can still be saved.
 */
export function getCaptureStatus(
  capture: Capture,
  result: SortResult | undefined,
  hasUnsavedEdits: boolean,
): CaptureStatus {
  if (result && hasUnsavedEdits) return 'ready';
  if (capture.state === 'sorted') return 'sorted';
  if (capture.state === 'pending') return 'waiting';
  if (result) return 'ready';
  if (capture.state === 'sorting') return 'sorting';
  return capture.errorMessage === NOTHING_FOUND ? 'nothingFound' : 'failed';
}

/** One item for each line. A line that is too long for a title is kept whole in the notes. */
export function splitIntoPlainItems(text: string): Pick<Item, 'title' | 'notes'>[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => normalizeLine(line).replace(LIST_MARKER_PATTERN, ''))
    .filter((line) => line !== '')
    .map((line) => {
      const title = shortenToTitle(line);
      return { title, notes: title === line ? null : line };
    });
}

/** The same on every device, so that saving a capture without sorting on two of them adds it once. */
export function getPlainItemId(captureId: string, lineIndex: number): string {
  return deriveUuid(`${captureId}/line/${lineIndex}`, NIL_UUID);
}
