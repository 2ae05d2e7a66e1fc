import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';

import type { DialogContent } from './feedbackContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';

interface DialogProps {
  dialog: DialogContent;
  onClose: (choice: string | null) => void;
}

export function Dialog({ dialog, onClose }: DialogProps): ReactElement {
  const styles = useStyles();
  const { title, message, icon, choices, dismissLabel = 'Cancel' } = dialog;
  const isDestructive = choices.some(({ variant }) => variant === 'danger');
  const dismissDialog = (): void => onClose(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismissDialog}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.frame}>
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
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  outside: { position: 'absolute', inset: 0 },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  buttons: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
}));
