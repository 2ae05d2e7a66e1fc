import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NewStepInput } from './NewStepInput';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import type { EditableStep } from '../../domain/steps';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsualGapMinutes } from '../../store/selectors/account';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { getRowPosition, SortableList } from '../forms/SortableList';

interface StepsEditorProps {
  value: readonly EditableStep[];
  /** Receives the whole list after an addition, edit, move or deletion. */
  onChange: (steps: EditableStep[]) => void;
  /** Gives each step a tick. */
  onToggle?: (step: EditableStep) => void;
  /** Shown beside the title. */
  action?: ReactNode;
  /** Shown above the steps. */
  notice?: ReactNode;
  saveDelayMs?: number;
}

export function StepsEditor({
  value: steps,
  onChange,
  onToggle,
  action,
  notice,
  saveDelayMs,
}: StepsEditorProps): ReactElement {
  const { createId } = useServices();
  const usualGapMinutes = useAppSelector(selectUsualGapMinutes);
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const openIndex = steps.findIndex(({ id }) => id === openStepId);
  const openStep = steps[openIndex];

  return (
    <Section title="Next steps" action={action}>
      {notice}
      <Card style={styles.card}>
        <SortableList
          values={steps}
          onReorder={onChange}
          renderRow={(step, position) => (
            <StepRow
              step={step}
              position={position}
              onPress={() => setOpenStepId(step.id)}
              onToggle={onToggle}
            />
          )}
        />
        <NewStepInput
          onAdd={(text) => onChange([...steps, { id: createId(), text, minutes: usualGapMinutes }])}
        />
      </Card>
      {openStep && (
        <StepSheet
          step={openStep}
          position={getRowPosition(steps, openIndex, onChange)}
          saveDelayMs={saveDelayMs}
          onChange={(changes) =>
            onChange(steps.map((step) => (step === openStep ? { ...step, ...changes } : step)))
          }
          onDelete={() => {
            setOpenStepId(null);
            onChange(steps.filter((step) => step !== openStep));
          }}
          onClose={() => setOpenStepId(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
