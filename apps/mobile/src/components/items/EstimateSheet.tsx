import type { ReactElement } from 'react';

import { MAX_ESTIMATED_MINUTES } from '../../domain/itemFields';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { MinutesField } from '../forms/MinutesField';

const PRESETS = [5, 10, 15, 30, 45, 60, 120, 240];

interface EstimateSheetProps {
  value: number | null;
  onChange: (minutes: number | null) => void;
  onClose: () => void;
}

export function EstimateSheet({ value, onChange, onClose }: EstimateSheetProps): ReactElement {
  function removeEstimate(): void {
    onChange(null);
    onClose();
  }
  return (
    <Sheet
      title="Takes about"
      subtitle="The whole thing, start to finish"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <MinutesField
        value={value}
        presets={PRESETS}
        maxMinutes={MAX_ESTIMATED_MINUTES}
        onChange={onChange}
      />
      {value !== null && (
        <Button isCompact variant="link" label="Remove the estimate" onPress={removeEstimate} />
      )}
    </Sheet>
  );
}
