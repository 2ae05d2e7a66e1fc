import LogIn from 'lucide-react-native/icons/log-in';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountFrame } from './AccountFrame';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useAccountForm } from './useAccountForm';
import { useAccountSwitch } from './useAccountSwitch';
import { Button } from '../../components/common/Button';
import { NoticeCard } from '../../components/common/NoticeCard';
import { formatCount } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectItems } from '../../store/selectors/records';
import { signIn } from '../../store/thunks/session';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const currentEmail = useAppSelector((state) => state.account.email);
  const itemCount = useAppSelector((state) => selectItems(state).length);
  const form = useAccountForm(route.params?.email ?? currentEmail ?? '');
  const switchAccount = useAccountSwitch();

  function submitForm(): void {
    form.submit(({ email, password }) => switchAccount(email, signIn({ email, password })));
  }

  return (
    <AccountFrame
      icon={LogIn}
      title="Welcome back"
      message="Sign in, and your things will be right where you left them."
      form={form}
      submitLabel="Sign in"
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        returnKeyType="next"
        onSubmit={() => form.focusField('password')}
      />
      <View>
        <PasswordField control={form.control} onSubmit={submitForm} />
        <Button
          label="Forgot your password?"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('ResetPassword', { email: form.getEmail() })}
          style={styles.resetLink}
        />
      </View>
      {currentEmail === null && itemCount > 0 && (
        <NoticeCard
          icon={PackageCheck}
          tone="success"
          title={`Your ${formatCount(itemCount, 'item')} will come along`}
          message="What’s on this device joins the account."
        />
      )}
    </AccountFrame>
  );
}

const styles = StyleSheet.create({ resetLink: { alignSelf: 'flex-end' } });
