import type { ReactElement } from 'react';

import { MAX_NOTES_LENGTH } from '../../domain/itemFields';
import { useTextDraft } from '../../hooks/useTextDraft';
import { Section } from '../common/Section';
import { TextField } from '../forms/TextField';

const LIMIT_HINT = `Notes hold up to ${MAX_NOTES_LENGTH.toLocaleString('en')} characters.`;

interface NotesFieldProps {
  value: string | null;
  onChange: (notes: string | null) => void;
  saveDelayMs?: number;
}

export function NotesField({ value, onChange, saveDelayMs }: NotesFieldProps): ReactElement {
  const draft = useTextDraft(
    { value: value ?? '', onChange: (notes) => onChange(notes || null), saveDelayMs },
    (text) => (text.trim() === '' ? '' : text),
  );
  return (
    <Section title="Notes">
      <TextField
        multiline
        isLabelHidden
        label="Notes"
        placeholder="Anything worth remembering"
        maxLength={MAX_NOTES_LENGTH}
        hint={draft.value.length >= MAX_NOTES_LENGTH ? LIMIT_HINT : undefined}
        {...draft}
      />
    </Section>
  );
}
