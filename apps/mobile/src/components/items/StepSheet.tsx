import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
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
import { TextField } from '../forms/TextField';

const PRESETS = [2, 5, 10, 15, 20, 30, 45, 60];

interface StepSheetProps {
  step: EditableStep;
  index: number;
  stepCount: number;
  saveDelayMs?: number;
  onChange: (changes: Partial<EditableStep>) => void;
  onMove: (toIndex: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function StepSheet({
  step,
  index,
  stepCount,
  saveDelayMs,
  onChange,
  onMove,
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
      <IconButton
        icon={ArrowUp}
        label="Move up"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label="Move down"
        isDisabled={index === stepCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <Button label="Done" onPress={onClose} style={styles.done} />
    </View>
  );
  return (
    <Sheet title={`Step ${index + 1} of ${stepCount}`} footer={footer} onClose={onClose}>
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
