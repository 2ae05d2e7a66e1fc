import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_STEP_LENGTH, normalizeLine } from '../../domain/itemFields';
import { useSaveOnLeave } from '../../hooks/useSaveOnLeave';
import {
  fontFamilies,
  sizes,
  spacing,
  textVariants,
  useActiveScheme,
  useColors,
} from '../../theme';
import { Icon } from '../common/Icon';

/** The last line of the steps. Return adds the text and stays for the next; leaving adds it too. */
export function NewStepInput({ onAdd }: { onAdd: (text: string) => void }): ReactElement {
  const colors = useColors();
  const scheme = useActiveScheme();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  function addStep(): void {
    const stepText = normalizeLine(text);
    setText('');
    if (stepText !== '') onAdd(stepText);
  }
  useSaveOnLeave(addStep);

  return (
    <View style={styles.line}>
      <TextInput
        aria-label="Add a step"
        placeholder={isFocused ? 'What comes next?' : 'Add a step'}
        placeholderTextColor={isFocused ? colors.muted : colors.link}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        maxLength={MAX_STEP_LENGTH}
        enterKeyHint="next"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addStep}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          addStep();
        }}
        style={[styles.input, !isFocused && styles.idle, { color: colors.text }]}
      />
      <View style={styles.icon}>
        <Icon source={Plus} color="link" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  input: {
    minHeight: sizes.row,
    paddingLeft: spacing.xs + sizes.touchTarget,
    paddingRight: spacing.lg,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.rowLabel.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  idle: { fontFamily: fontFamilies.semibold },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
