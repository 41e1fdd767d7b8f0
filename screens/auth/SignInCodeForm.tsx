import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import { sendSignInCode, verifySignInCode } from '@services/accountService';
import { createIdempotencyKey } from '@services/idempotencyKey';

import SmsCodeForm from './SmsCodeForm';

type SignInCodeFormProps = {
  phoneLastDigits: string;
  submitLabel: string;
  onVerified: (customToken: string) => Promise<void>;
  onCancel: () => void;
};

/** The second step of the password client's sign-in. It sends the code as soon as it appears. */
export default function SignInCodeForm({
  onVerified,
  ...formProps
}: SignInCodeFormProps): ReactElement {
  const { locale } = useTranslation();
  const { firebase } = useServices();
  // One key for every try, so that a retry after a lost response gets the same session.
  const [idempotencyKey] = useState(createIdempotencyKey);

  const sending = useMutation({ mutationFn: () => sendSignInCode(firebase, locale) });
  const verification = useMutation({
    mutationFn: async (code: string) =>
      onVerified(await verifySignInCode(firebase, { code, idempotencyKey }, locale)),
  });

  const sendCode = sending.mutate;
  useEffect(() => sendCode(), [sendCode]);

  return (
    <SmsCodeForm
      {...formProps}
      sending={sending}
      verification={verification}
      onResend={sendCode}
      onSubmit={verification.mutate}
    />
  );
}
