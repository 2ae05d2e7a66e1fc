import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { AccountControl } from './useAccountForm';
import { TextField } from '../../components/forms/TextField';
import { validateEmail } from '../../domain/credentials';

interface EmailFieldProps {
  control: AccountControl;
  returnKeyType: 'next' | 'send';
  onSubmit: () => void;
}

export function EmailField({ control, returnKeyType, onSubmit }: EmailFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="email"
      rules={{ validate: validateEmail }}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          ref={ref}
          label="Email"
          icon={Mail}
          placeholder="name@example.com"
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          textContentType="username"
          returnKeyType={returnKeyType}
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
        />
      )}
    />
  );
}
