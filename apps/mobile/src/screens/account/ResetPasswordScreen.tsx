import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';

import { AccountFrame } from './AccountFrame';
import { CodeField } from './CodeField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { ResendCodeLine } from './ResendCodeLine';
import { type AccountValues, useAccountForm } from './useAccountForm';
import { useAccountSwitch } from './useAccountSwitch';
import { useCodeStep } from './useCodeStep';
import { CODE_LENGTH } from '../../domain/credentials';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { confirmPasswordReset } from '../../store/thunks/session';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactElement {
  const { api } = useServices();
  const form = useAccountForm(route.params?.email);
  const [codeEmail, setCodeEmail] = useCodeStep();
  const switchAccount = useAccountSwitch();

  async function requestCode({ email }: AccountValues): Promise<void> {
    await api.requestPasswordReset({ email });
    form.clearCode();
    setCodeEmail(email);
  }

  function submitPassword(): void {
    form.submit((values) => switchAccount(values.email, confirmPasswordReset(values)));
  }

  if (codeEmail === null) {
    return (
      <AccountFrame
        icon={KeyRound}
        title="Reset your password"
        message="Enter your account’s email and we’ll send you a code."
        form={form}
        submitLabel="Send code"
        onSubmit={() => form.submit(requestCode)}
      >
        <EmailField
          control={form.control}
          returnKeyType="send"
          onSubmit={() => form.submit(requestCode)}
        />
      </AccountFrame>
    );
  }
  return (
    <AccountFrame
      icon={MailOpen}
      title="Check your email"
      message={`If ${codeEmail} has an account, we’ve sent it a ${CODE_LENGTH}-digit code.`}
      form={form}
      submitLabel="Save and sign in"
      onSubmit={submitPassword}
    >
      <CodeField control={form.control} onComplete={() => form.focusField('password')} />
      <PasswordField control={form.control} label="New password" isNew onSubmit={submitPassword} />
      <ResendCodeLine form={form} requestCode={requestCode} />
    </AccountFrame>
  );
}
