import { useState } from 'react';

import { GAP_PRESETS, MAX_GAP_MINUTES, MIN_GAP_MINUTES, parseGapMinutes } from '../../domain/gaps';

export interface GapChoice {
  selection: number | 'custom';
  customText: string;
  error: string | undefined;
  setSelection: (selection: number | 'custom') => void;
  setCustomText: (text: string) => void;
  /** Calls `onValid` with the chosen minutes, or else shows the error. */
  submitChoice: (onValid: (minutes: number) => void) => void;
}

const RANGE_ERROR = `Enter a whole number from ${MIN_GAP_MINUTES} to ${MAX_GAP_MINUTES}.`;

/** The state of a `GapOptions` form. */
export function useGapChoice(initialMinutes: number): GapChoice {
  const isPreset = GAP_PRESETS.some((minutes) => minutes === initialMinutes);
  const [selection, setSelection] = useState<number | 'custom'>(
    isPreset ? initialMinutes : 'custom',
  );
  const [customText, setCustomText] = useState(isPreset ? '' : String(initialMinutes));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const minutes = selection === 'custom' ? parseGapMinutes(customText) : selection;
  return {
    selection,
    customText,
    error: wasSubmitted && minutes === null ? RANGE_ERROR : undefined,
    setSelection,
    setCustomText,
    submitChoice(onValid) {
      setWasSubmitted(true);
      if (minutes !== null) onValid(minutes);
    },
  };
}
