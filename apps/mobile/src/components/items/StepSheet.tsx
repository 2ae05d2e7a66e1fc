import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_STEP_LENGTH, MAX_STEP_MINUTES, normalizeLine } from '../../domain/itemFields';
import type { EditableStep } from '../../domain/steps';
import { useTextDraft } from '../../hooks/useTextDraft';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { MinutesField } from '../forms/MinutesField';
import { MoveButtons } from '../forms/MoveButtons';
import type { RowPosition } from '../forms/SortableList';
import { TextField } from '../forms/TextField';

const PRESETS = [2, 5, 10, 15, 20, 30, 45, 60];

interface StepSheetProps {
  step: EditableStep;
  position: RowPosition;
  saveDelayMs?: number;
  onChange: (changes: Partial<EditableStep>) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function StepSheet({
  step,
  position,
  saveDelayMs,
  onChange,
  onDelete,
  onClose,
}: StepSheetProps): ReactElement {
  const draft = useTextDraft(
    { value: step.text, onChange: (text) => onChange({ text }), saveDelayMs },
    (text) => normalizeLine(text) || null,
  );
  const footer = (
    <View style={styles.footer}>
      <IconButton icon={Trash} label="Delete step" onPress={onDelete} />
      <MoveButtons {...position} />
      <Button label="Done" onPress={onClose} style={styles.done} />
    </View>
  );
  return (
    <Sheet
      title={`Step ${position.index + 1} of ${position.rowCount}`}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        multiline
        blurOnSubmit
        isLabelHidden
        label="Step"
        enterKeyHint="done"
        maxLength={MAX_STEP_LENGTH}
        error={draft.value.trim() === '' ? 'Say what to do, or delete the step.' : undefined}
        {...draft}
      />
      <Section title="Takes about">
        <MinutesField
          value={step.minutes}
          presets={PRESETS}
          maxMinutes={MAX_STEP_MINUTES}
          onChange={(minutes) => onChange({ minutes })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  done: { flex: 1 },
});
