import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import type { AccountControl } from './useAccountForm';
import { Text } from '../../components/common/Text';
import { FieldError } from '../../components/forms/FieldError';
import { CODE_LENGTH, extractCode, validateCode } from '../../domain/credentials';
import { createThemedStyles, radii, sizes, spacing, useActiveScheme } from '../../theme';

const DIGIT_BOX_HEIGHT = 60;
/** iOS sends no touches, and so offers no Paste, to a view that is more transparent than this. */
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  control: AccountControl;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

/** One input, which takes typing, pasting and autofill, drawn as a box for each digit. */
export function CodeField({ control, onComplete }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const scheme = useActiveScheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value: code, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code', rules: { validate: validateCode } });
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string): void {
    // Digits entered after a complete code start a new one.
    const isAppended = code.length === CODE_LENGTH && text.startsWith(code);
    const nextCode = extractCode(isAppended ? text.slice(CODE_LENGTH) : text);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, error && styles.invalid, index === activeIndex && styles.active]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label="Code"
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          keyboardAppearance={scheme}
          style={styles.input}
        />
      </View>
      {error?.message && <FieldError message={error.message} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: DIGIT_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  active: { borderWidth: sizes.borderStrong, borderColor: colors.primary },
  input: { position: 'absolute', inset: 0, opacity: INPUT_OPACITY, color: colors.transparent },
}));
