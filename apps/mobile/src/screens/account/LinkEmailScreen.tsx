import MailOpen from 'lucide-react-native/icons/mail-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { AccountFrame } from './AccountFrame';
import { CodeField } from './CodeField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { ResendCodeLine } from './ResendCodeLine';
import { type AccountValues, useAccountForm } from './useAccountForm';
import { useCodeStep } from './useCodeStep';
import { LinkLine } from '../../components/common/LinkLine';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { CODE_LENGTH } from '../../domain/credentials';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/apiErrors';
import { confirmLink, requestLink } from '../../store/thunks/session';

export function LinkEmailScreen({ navigation }: RootScreenProps<'LinkEmail'>): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog, showToast } = useFeedback();
  const form = useAccountForm();
  const [codeEmail, setCodeEmail] = useCodeStep();

  async function requestCode({ email, password }: AccountValues): Promise<void> {
    await dispatch(requestLink({ email, password }));
    form.clearCode();
    setCodeEmail(email);
  }

  async function offerSignIn(email: string): Promise<void> {
    const choice = await showDialog({
      icon: UserCheck,
      title: 'That email already has an account',
      message: `Sign in as ${email}, and everything on this device comes along.`,
      choices: [{ value: 'signIn', label: 'Sign in and bring my things' }],
      dismissLabel: 'Use another email',
    });
    if (choice === 'signIn') navigation.replace('SignIn', { email });
    else setCodeEmail(null);
  }

  async function confirmCode({ email, code }: AccountValues): Promise<void> {
    try {
      await dispatch(confirmLink(code));
    } catch (error) {
      if (getErrorCode(error) !== 'email_taken') throw error;
      return offerSignIn(email);
    }
    showToast({ message: 'Email added. Your things are safe.', icon: ShieldCheck });
    navigation.pop();
  }

  if (codeEmail === null) {
    return (
      <AccountFrame
        icon={ShieldCheck}
        title="Add your email"
        message="Use Meantime on your other devices, and get everything back if you lose this one."
        form={form}
        submitLabel="Send code"
        onSubmit={() => form.submit(requestCode)}
      >
        <EmailField
          control={form.control}
          returnKeyType="next"
          onSubmit={() => form.focusField('password')}
        />
        <PasswordField
          control={form.control}
          label="Choose a password"
          isNew
          onSubmit={() => form.submit(requestCode)}
        />
        <LinkLine
          question="Already have an account?"
          label="Sign in"
          onPress={() => navigation.replace('SignIn', { email: form.getEmail() })}
        />
      </AccountFrame>
    );
  }
  return (
    <AccountFrame
      icon={MailOpen}
      title="Check your email"
      message={`Enter the ${CODE_LENGTH}-digit code we sent to ${codeEmail}.`}
      form={form}
      submitLabel="Confirm"
      onSubmit={() => form.submit(confirmCode)}
    >
      <CodeField control={form.control} onComplete={() => form.submit(confirmCode)} />
      <ResendCodeLine form={form} requestCode={requestCode} />
    </AccountFrame>
  );
}
