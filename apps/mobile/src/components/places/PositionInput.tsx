import type { ReactElement } from 'react';

import { LocationHint } from './LocationHint';
import type { LocationReading } from '../../hooks/useLocationFix';
import { Button } from '../common/Button';
import { HintLine } from '../common/HintLine';
import { Section } from '../common/Section';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';

interface PositionInputProps {
  /** Null while the device's position is used. */
  coordinatesText: string | null;
  reading: LocationReading;
  error: string | undefined;
  onChange: (coordinatesText: string | null) => void;
}

export function PositionInput({
  coordinatesText,
  reading,
  error,
  onChange,
}: PositionInputProps): ReactElement {
  if (coordinatesText === null) {
    const accuracyM = reading.fix?.accuracyM;
    const accuracy = accuracyM ? `, within ${Math.ceil(accuracyM)} m` : '';
    return (
      <Section title="Where">
        <LocationHint
          reading={reading}
          locatedText={`Using where you are now${accuracy}`}
          fallbackText="You can type the coordinates instead."
        >
          <Button label="Type coordinates" variant="link" isCompact onPress={() => onChange('')} />
        </LocationHint>
        {error && <FieldError message={error} />}
      </Section>
    );
  }

  return (
    <Section title="Where">
      <TextField
        label="Coordinates"
        isLabelHidden
        placeholder="51.5072, -0.1276"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={coordinatesText}
        error={error}
        onChangeText={onChange}
      />
      <HintLine text={error ? '' : 'Latitude, then longitude.'}>
        <Button
          label="Use where I am now"
          variant="link"
          isCompact
          onPress={() => {
            onChange(null);
            reading.requestLocation();
          }}
        />
      </HintLine>
    </Section>
  );
}
