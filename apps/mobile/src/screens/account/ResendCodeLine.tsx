import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';

import type { AccountForm, AccountValues } from './useAccountForm';
import { LinkLine } from '../../components/common/LinkLine';
import { useFeedback } from '../../components/feedback/feedbackContext';

interface ResendCodeLineProps {
  form: AccountForm;
  requestCode: (values: AccountValues) => Promise<void>;
}

export function ResendCodeLine({ form, requestCode }: ResendCodeLineProps): ReactElement {
  const { showToast } = useFeedback();

  async function resendCode(values: AccountValues): Promise<void> {
    await requestCode(values);
    showToast({ message: 'A new code is on its way', icon: MailCheck });
  }

  return (
    <LinkLine
      question="Nothing there?"
      label="Send a new code"
      onPress={() => form.submitWithoutValidation(resendCode)}
    />
  );
}
