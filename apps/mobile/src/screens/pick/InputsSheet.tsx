import { type ReactElement, useState } from 'react';

import { FitCount } from './FitCount';
import { PickInputsForm } from './PickInputsForm';
import type { PickMoment } from './usePickMoment';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectRanking } from '../../store/selectors/pick';
import { choosePickInputs } from '../../store/thunks/pick';

interface InputsSheetProps {
  moment: PickMoment;
  onClose: () => void;
}

/** Applies its inputs when it closes, so that the values passed on the way use no Picks. */
export function InputsSheet({ moment, onClose }: InputsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [inputs, setInputs] = useState(moment.inputs);
  const fitCount = useAppSelector(
    (state) => selectRanking(state, moment.now, inputs).candidates.length,
  );

  function applyInputs(): void {
    dispatch(choosePickInputs(inputs));
    onClose();
  }

  return (
    <Sheet
      title="This moment"
      onClose={applyInputs}
      footer={
        <>
          <FitCount fitCount={fitCount} remainingPickCount={moment.remainingPickCount} />
          <Button label="Pick again" onPress={applyInputs} />
        </>
      }
    >
      <PickInputsForm
        inputs={inputs}
        reading={moment.reading}
        onChange={(changes) => setInputs({ ...inputs, ...changes })}
      />
    </Sheet>
  );
}
