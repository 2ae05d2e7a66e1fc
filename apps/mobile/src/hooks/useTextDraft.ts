import { useEffect, useEffectEvent, useState } from 'react';

import { useSaveOnLeave } from './useSaveOnLeave';

export interface TextDraftOptions {
  value: string;
  onChange: (value: string) => void;
  /** The pause in typing after which `onChange` is called. With 0 it is called per keystroke. */
  saveDelayMs?: number;
}

interface TextDraft {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * The props of a text input that saves as the user types. From the first keystroke until the user
 * leaves the input, it shows the typed text whatever happens to `value`, and leaving saves it again.
 * `parseText` returns the value to save, or null for text that must not be saved.
 */
export function useTextDraft(
  { value, onChange, saveDelayMs = 0 }: TextDraftOptions,
  parseText: (text: string) => string | null,
): TextDraft {
  const [draft, setDraft] = useState<string | null>(null);

  function saveText(text: string | null): void {
    const parsedValue = text === null ? null : parseText(text);
    if (parsedValue !== null && parsedValue !== value) onChange(parsedValue);
  }

  function finishTyping(): void {
    saveText(draft);
    setDraft(null);
  }

  const saveAfterPause = useEffectEvent(saveText);
  useEffect(() => {
    if (draft === null || saveDelayMs === 0) return;
    const timeout = setTimeout(() => saveAfterPause(draft), saveDelayMs);
    return () => clearTimeout(timeout);
  }, [draft, saveDelayMs]);
  useSaveOnLeave(finishTyping);

  return {
    value: draft ?? value,
    onChangeText(text) {
      setDraft(text);
      if (saveDelayMs === 0) saveText(text);
    },
    onBlur: finishTyping,
  };
}
