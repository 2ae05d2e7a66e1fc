import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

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
  // A phone's input grows with its text by itself. A browser's does not.
  const [contentHeight, setContentHeight] = useState<number>();
  return (
    <Section title="Notes">
      <TextField
        multiline
        isLabelHidden
        label="Notes"
        placeholder="Anything worth remembering"
        maxLength={MAX_NOTES_LENGTH}
        hint={draft.value.length >= MAX_NOTES_LENGTH ? LIMIT_HINT : undefined}
        scrollEnabled={false}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={Platform.OS === 'web' && { height: contentHeight }}
        {...draft}
      />
    </Section>
  );
}
