import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { INVALID_EMAIL_MESSAGE, normalizeEmail } from '../../domain/credentials';
import { getErrorCode, getErrorMessage } from '../../services/apiErrors';

export interface AccountValues {
  email: string;
  password: string;
  code: string;
}

export type AccountControl = Control<AccountValues>;
type SendRequest = (values: AccountValues) => Promise<void>;

export interface AccountForm {
  control: AccountControl;
  isBusy: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | null;
  getEmail: () => string;
  focusField: (name: keyof AccountValues) => void;
  clearCode: () => void;
  /** Calls `sendRequest` if the fields on the screen are valid, and shows its failure. */
  submit: (sendRequest: SendRequest) => void;
  submitWithoutValidation: (sendRequest: SendRequest) => void;
}

/** The state that Sign in, Add email and the password reset share. A failure keeps the input. */
export function useAccountForm(initialEmail = ''): AccountForm {
  const form = useForm<AccountValues>({
    defaultValues: { email: initialEmail, password: '', code: '' },
    reValidateMode: 'onSubmit',
  });
  // An error goes away as soon as its field is typed in.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change') form.clearErrors(name as keyof AccountValues);
        },
      }),
    [form],
  );
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second press can arrive before `isBusy` has rendered.
  const isInFlight = useRef(false);
  const getEmail = (): string => normalizeEmail(form.getValues('email'));

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    const message = getErrorMessage(error);
    if (code === 'invalid_credentials') form.setError('password', { message });
    else if (code === 'invalid_code') form.setError('code', { message });
    // The other fields are checked here exactly as on the server.
    else if (code === 'invalid_request') form.setError('email', { message: INVALID_EMAIL_MESSAGE });
    else setErrorMessage(message);
  }

  async function runRequest(sendRequest: SendRequest): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    await sendRequest({ ...form.getValues(), email: getEmail() }).catch(showError);
    isInFlight.current = false;
    setIsBusy(false);
  }

  return {
    control: form.control,
    isBusy,
    errorMessage,
    getEmail,
    focusField: (name) => form.setFocus(name),
    clearCode: () => form.resetField('code'),
    submit: (sendRequest) => void form.handleSubmit(() => runRequest(sendRequest))(),
    submitWithoutValidation: (sendRequest) => void runRequest(sendRequest),
  };
}
