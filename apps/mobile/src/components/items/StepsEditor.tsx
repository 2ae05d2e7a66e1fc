import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { NewStepInput } from './NewStepInput';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import { type EditableStep, moveStep } from '../../domain/steps';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectUsualGapMinutes } from '../../store/selectors/account';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

const DRAGGED_SCALE = 1.02;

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
  const { createId, haptics } = useServices();
  const usualGapMinutes = useAppSelector(selectUsualGapMinutes);
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const openIndex = steps.findIndex(({ id }) => id === openStepId);
  const openStep = steps[openIndex];

  return (
    <Section title="Next steps" action={action}>
      {notice}
      <Card style={styles.card}>
        <Sortable.Grid
          customHandle
          data={[...steps]}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={DRAGGED_SCALE}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragStart={() => haptics.signalImpact()}
          onDragEnd={({ data }) => onChange(data)}
          renderItem={({ item, index }) => (
            <StepRow
              step={item}
              index={index}
              stepCount={steps.length}
              onPress={() => setOpenStepId(item.id)}
              onMove={(toIndex) => onChange(moveStep(steps, index, toIndex))}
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
          index={openIndex}
          stepCount={steps.length}
          saveDelayMs={saveDelayMs}
          onChange={(changes) =>
            onChange(steps.map((step) => (step === openStep ? { ...step, ...changes } : step)))
          }
          onMove={(toIndex) => onChange(moveStep(steps, openIndex, toIndex))}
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
