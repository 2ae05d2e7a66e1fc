import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountForm } from './useAccountForm';
import { Button } from '../../components/common/Button';
import type { IconSource } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { FieldError } from '../../components/forms/FieldError';
import { useIsShortWindow } from '../../hooks/useCompactWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { sizes, spacing } from '../../theme';

interface AccountFrameProps {
  icon: IconSource;
  title: string;
  message: string;
  form: AccountForm;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** One step of an account flow: an introduction, its fields, and a button above the keyboard. */
export function AccountFrame({
  icon,
  title,
  message,
  form,
  submitLabel,
  onSubmit,
  children,
}: AccountFrameProps): ReactElement {
  const hasRoomForIcon = !useIsShortWindow();
  const isWideLayout = useIsWideLayout();
  const submitControls = (
    <>
      {form.errorMessage && <FieldError message={form.errorMessage} />}
      <Button label={submitLabel} isBusy={form.isBusy} onPress={onSubmit} />
    </>
  );
  return (
    <Screen header={<StackHeader />} footer={!isWideLayout && submitControls}>
      <View style={[styles.form, isWideLayout && styles.centredForm]}>
        <View style={styles.introduction}>
          {hasRoomForIcon && <IconDisc icon={icon} size={sizes.button} />}
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        <View style={styles.fields}>{children}</View>
        {isWideLayout && submitControls}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  centredForm: {
    width: sizes.formWidth,
    margin: 'auto',
    paddingBottom: sizes.button,
  },
  introduction: { gap: spacing.sm, marginVertical: spacing.sm },
  fields: { gap: spacing.lg },
});
