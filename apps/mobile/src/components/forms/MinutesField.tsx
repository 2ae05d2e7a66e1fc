import { type ReactElement, useState } from 'react';

import { ChipGroup } from './ChipGroup';
import { TextField } from './TextField';
import { parseMinutes } from '../../domain/itemFields';
import { formatMinutes } from '../../domain/wording';

const COLUMN_COUNT = 4;

interface MinutesFieldProps {
  value: number | null;
  presets: readonly number[];
  maxMinutes: number;
  onChange: (minutes: number) => void;
}

/** A duration, chosen among `presets` or typed. Only a valid duration reaches `onChange`. */
export function MinutesField({
  value,
  presets,
  maxMinutes,
  onChange,
}: MinutesFieldProps): ReactElement {
  const [text, setText] = useState(value === null || presets.includes(value) ? '' : String(value));
  const isInvalid = text.trim() !== '' && parseMinutes(text, maxMinutes) === null;
  return (
    <>
      <ChipGroup
        isJustified
        columnCount={COLUMN_COUNT}
        label="Duration"
        options={presets.map((minutes) => ({ value: minutes, label: formatMinutes(minutes) }))}
        value={value ?? undefined}
        onChange={(minutes) => {
          setText('');
          onChange(minutes);
        }}
      />
      <TextField
        isLabelHidden
        label="Minutes"
        placeholder="Or type the minutes"
        inputMode="numeric"
        value={text}
        error={
          isInvalid
            ? `Enter whole minutes, from 1 to ${maxMinutes.toLocaleString('en')}.`
            : undefined
        }
        onChangeText={(nextText) => {
          setText(nextText);
          const minutes = parseMinutes(nextText, maxMinutes);
          if (minutes !== null) onChange(minutes);
        }}
      />
    </>
  );
}
