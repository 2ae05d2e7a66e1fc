import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AccountForm } from './useAccountForm';
import { Button } from '../../components/common/Button';
import type { IconSource } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { FieldError } from '../../components/forms/FieldError';
import { sizes, spacing } from '../../theme';

/** Below this window height the icon would push the fields under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 700;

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
  const hasRoomForIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          {form.errorMessage && <FieldError message={form.errorMessage} />}
          <Button label={submitLabel} isBusy={form.isBusy} onPress={onSubmit} />
        </>
      }
    >
      <View style={styles.introduction}>
        {hasRoomForIcon && <IconDisc icon={icon} size={sizes.button} />}
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      <View style={styles.fields}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginVertical: spacing.sm },
  fields: { gap: spacing.lg },
});
