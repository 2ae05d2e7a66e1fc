import type { ReactElement } from 'react';

import { EnergyInput } from './EnergyInput';
import { PlaceInput } from './PlaceInput';
import { TimeInput } from './TimeInput';
import { Section } from '../../components/common/Section';
import type { PickInputs } from '../../domain/pick/ranking';
import type { LocationReading } from '../../hooks/useLocationFix';

interface PickInputsFormProps {
  inputs: PickInputs;
  reading: LocationReading;
  onChange: (changes: Partial<PickInputs>) => void;
}

export function PickInputsForm({ inputs, reading, onChange }: PickInputsFormProps): ReactElement {
  return (
    <>
      <Section title="Time">
        <TimeInput
          minutes={inputs.minutesAvailable}
          onChange={(minutesAvailable) => onChange({ minutesAvailable })}
        />
      </Section>
      <Section title="Energy">
        <EnergyInput energy={inputs.energy} onChange={(energy) => onChange({ energy })} />
      </Section>
      <Section title="Place">
        <PlaceInput
          placeId={inputs.placeId}
          reading={reading}
          onChange={(placeId) => onChange({ placeId })}
        />
      </Section>
    </>
  );
}
