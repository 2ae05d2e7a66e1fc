import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type TextVariant, textVariants, useActiveScheme, useColors } from '../../theme';
import { Text } from '../common/Text';

const MAX_FONT_SCALE = 1.6;

/** A browser's text area does not grow with its text, so it covers an invisible copy that does. */
const NEEDS_SIZING_COPY = Platform.OS === 'web';

interface InlineInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  variant: TextVariant;
  /** The space above and below the text, which is part of the touch target. */
  paddingVertical: number;
  ref?: Ref<TextInput>;
}

/** A borderless input for one line of text that wraps. The return key submits it. */
export function InlineInput({
  label,
  variant,
  paddingVertical,
  ...inputProps
}: InlineInputProps): ReactElement {
  const colors = useColors();
  const scheme = useActiveScheme();
  return (
    <View>
      {NEEDS_SIZING_COPY && (
        <Text aria-hidden variant={variant} color="transparent" style={{ paddingVertical }}>
          {'\u200b'}
          {inputProps.value}
        </Text>
      )}
      <TextInput
        multiline
        blurOnSubmit
        aria-label={label}
        enterKeyHint="done"
        scrollEnabled={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[
          textVariants[variant],
          styles.input,
          { color: colors.text, paddingVertical },
          NEEDS_SIZING_COPY && styles.cover,
        ]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
  cover: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
