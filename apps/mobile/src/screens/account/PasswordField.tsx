import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { AccountControl } from './useAccountForm';
import { IconButton } from '../../components/common/IconButton';
import { TextField } from '../../components/forms/TextField';
import {
  MIN_PASSWORD_LENGTH,
  validateNewPassword,
  validatePassword,
} from '../../domain/credentials';
import { spacing } from '../../theme';

interface PasswordFieldProps {
  control: AccountControl;
  label?: string;
  /** Asks a password manager to suggest and save a password, instead of filling one in. */
  isNew?: boolean;
  onSubmit: () => void;
}

export function PasswordField({
  control,
  label = 'Password',
  isNew = false,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Controller
      control={control}
      name="password"
      rules={{ validate: isNew ? validateNewPassword : validatePassword }}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          label={label}
          icon={Lock}
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
          hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          textContentType={isNew ? 'newPassword' : 'password'}
          returnKeyType="go"
          onSubmitEditing={onSubmit}
          trailing={
            <View style={styles.toggle}>
              <IconButton
                icon={isVisible ? EyeOff : Eye}
                label={isVisible ? 'Hide password' : 'Show password'}
                variant="plain"
                onPress={() => setIsVisible(!isVisible)}
              />
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md } });
