import Eraser from 'lucide-react-native/icons/eraser';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { FieldError } from '../../components/forms/FieldError';
import {
  type CaptureTextError,
  getCaptureLength,
  getCaptureTextError,
  MAX_CAPTURE_LENGTH,
} from '../../domain/captures';
import type { Allowance } from '../../domain/usage';
import { formatCount } from '../../domain/wording';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAllowances } from '../../store/selectors/account';
import { draftAppended, draftCleared, draftTyped } from '../../store/slices/draftSlice';
import {
  createThemedStyles,
  sizes,
  spacing,
  textVariants,
  useActiveScheme,
  useColors,
} from '../../theme';

/** Leaves room for Sort above the keyboard of a 568-point-high phone. */
const MIN_BOX_HEIGHT = 120;
const MAX_BOX_HEIGHT = 300;
const LENGTH_SHOWN_FROM = MAX_CAPTURE_LENGTH * 0.9;
const FEW_SORTS_COUNT = 3;

const PLACEHOLDER = 'Call the dentist tomorrow, maybe learn guitar…';

interface ComposerProps {
  onSort: () => void;
  onSaveUnsorted: () => void;
}

function describeLength(length: number): string {
  return `${length.toLocaleString('en')} of ${formatCount(MAX_CAPTURE_LENGTH, 'character')}`;
}

function describeError(textError: CaptureTextError | null, length: number): string | null {
  if (textError === 'empty') return 'Type or say something first.';
  if (textError === 'tooLong') return `Too long: ${describeLength(length)}. Sort it in parts.`;
  return null;
}

function describeAllowance({ limit, remainingCount }: Allowance): string {
  if (limit === null || remainingCount === Infinity) return '';
  return remainingCount === 0 ? 'No free sorts left' : `${remainingCount} of ${limit} sorts left`;
}

/** The text box and its buttons. The box has no `maxLength`, which would cut a long paste. */
export function Composer({ onSort, onSaveUnsorted }: ComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useActiveScheme();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const now = useNow();
  const draft = useAppSelector((state) => state.draft);
  const sorts = useAppSelector((state) => selectAllowances(state, now).sorts);
  const [isFocused, setIsFocused] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const length = getCaptureLength(draft.text);
  const textError = getCaptureTextError(draft.text);
  if (wasSubmittedEmpty && textError !== 'empty') setWasSubmittedEmpty(false);
  const error =
    textError === 'empty' && !wasSubmittedEmpty ? null : describeError(textError, length);
  const isNearlyFull = length >= LENGTH_SHOWN_FROM;
  const isRunningOut = isNearlyFull || sorts.remainingCount <= FEW_SORTS_COUNT;

  function submitDraft(submit: () => void): void {
    setWasSubmittedEmpty(textError === 'empty');
    if (textError === null) submit();
  }

  function clearDraft(): void {
    dispatch(draftCleared());
    showToast({
      message: 'Text cleared',
      icon: Eraser,
      action: { label: 'Undo', onPress: () => dispatch(draftAppended(draft)) },
    });
  }

  return (
    <>
      <Card style={[styles.box, isFocused && styles.focused, error !== null && styles.invalid]}>
        <View style={styles.fill}>
          <TextInput
            multiline
            aria-label="What’s on your mind?"
            value={draft.text}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            onChangeText={(text) => dispatch(draftTyped(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <View style={styles.footer}>
          {/* An error below the box would push Sort under the keyboard of a small phone. */}
          <View style={styles.status}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color={isRunningOut ? 'warning' : 'muted'}>
                {isNearlyFull ? describeLength(length) : describeAllowance(sorts)}
              </Text>
            )}
          </View>
          {draft.text !== '' && (
            <Touchable onPress={clearDraft} style={styles.clear}>
              <Text variant="caption" color="muted">
                Clear
              </Text>
            </Touchable>
          )}
        </View>
      </Card>
      <Button label="Sort" icon={Sparkles} onPress={() => submitDraft(onSort)} />
      {sorts.remainingCount === 0 && (
        <Button
          label="Save without sorting"
          variant="secondary"
          onPress={() => submitDraft(onSaveUnsorted)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  box: { flexGrow: 1, minHeight: MIN_BOX_HEIGHT, maxHeight: MAX_BOX_HEIGHT, padding: 0 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // Positioned absolutely, so that long text scrolls inside the box instead of pushing Sort away.
  input: {
    ...textVariants.body,
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 0,
    color: colors.text,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  status: { flex: 1, paddingVertical: spacing.sm },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  clear: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
