import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { DialogContent } from './feedbackContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { OVERLAY_MODAL_PROPS } from '../common/ScreenModal';
import { Text } from '../common/Text';

interface DialogProps {
  dialog: DialogContent;
  onClose: (choice: string | null) => void;
}

interface DialogFrameProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Android's back button and a browser's focus need a native modal. */
function ModalFrame({ title, onDismiss, children }: DialogFrameProps): ReactElement {
  return (
    <Modal {...OVERLAY_MODAL_PROPS} aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/** A choice can close the sheet below, and iOS cannot dismiss two native modals at once. */
function InlineFrame({ title, children }: DialogFrameProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

const DialogFrame = Platform.OS === 'ios' ? InlineFrame : ModalFrame;

export function Dialog({ dialog, onClose }: DialogProps): ReactElement {
  const styles = useStyles();
  const { title, message, icon, choices, dismissLabel = 'Cancel' } = dialog;
  const isDestructive = choices.some(({ variant }) => variant === 'danger');
  const dismissDialog = (): void => onClose(null);
  return (
    <DialogFrame title={title} onDismiss={dismissDialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.frame}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={dismissDialog} style={styles.outside} />
        <View onAccessibilityEscape={dismissDialog} style={styles.dialog}>
          {icon && (
            <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'link'} size={sizes.button} />
          )}
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message && (
            <Text variant="bodySmall" color="muted" align="center">
              {message}
            </Text>
          )}
          <View style={styles.buttons}>
            {choices.map(({ value, label, variant }) => (
              <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
            ))}
            <Button label={dismissLabel} variant="secondary" onPress={dismissDialog} />
          </View>
        </View>
      </ScrollView>
    </DialogFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.page },
  outside: { position: 'absolute', inset: 0 },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.hero,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
}));
