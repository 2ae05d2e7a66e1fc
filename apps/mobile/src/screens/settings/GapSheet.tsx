import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { GapOptions } from '../../components/forms/GapOptions';
import { useGapChoice } from '../../components/forms/useGapChoice';

interface GapSheetProps {
  minutes: number;
  onSave: (minutes: number) => void;
  onClose: () => void;
}

export function GapSheet({ minutes, onSave, onClose }: GapSheetProps): ReactElement {
  const choice = useGapChoice(minutes);
  return (
    <Sheet
      title="Usual gap"
      subtitle="We cut bigger jobs into steps that fit it."
      footer={<Button label="Save" onPress={() => choice.submitChoice(onSave)} />}
      onClose={onClose}
    >
      <GapOptions choice={choice} />
    </Sheet>
  );
}
