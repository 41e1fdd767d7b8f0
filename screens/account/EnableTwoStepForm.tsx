import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import FormTextField from '@/components/FormTextField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { createZodResolver } from '@/utils/createZodResolver';
import { isRefusedFor } from '@/utils/isRefusedFor';
import { getRefusalMessage } from '@contract/refusals';
import { phoneNumberSchema } from '@contract/sms';
import AuthErrorBanner from '@screens/auth/AuthErrorBanner';
import SmsCodeForm from '@screens/auth/SmsCodeForm';
import { createIdempotencyKey } from '@services/idempotencyKey';

import NumberChangeWarning from './NumberChangeWarning';

const phoneFormSchema = z.object({ phoneNumber: phoneNumberSchema });

function isPhoneNumberError(error: unknown): boolean {
  return (
    isRefusedFor(error, 'phone_number_invalid') || isRefusedFor(error, 'phone_country_unsupported')
  );
}

type EnableTwoStepFormProps = { onEnabled: () => void };

export default function EnableTwoStepForm({ onEnabled }: EnableTwoStepFormProps): ReactElement {
  const { t, locale } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [phoneLastDigits, setPhoneLastDigits] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: createZodResolver(phoneFormSchema),
    defaultValues: { phoneNumber: '' },
  });
  const sending = useApiMutation('smsStart', {
    onSuccess: (response) => setPhoneLastDigits(response.phoneLastDigits),
    onError: (error) => {
      if (!isPhoneNumberError(error)) return;
      setError('phoneNumber', { type: 'server', message: getErrorMessage(error) });
    },
  });
  const verification = useApiMutation('smsVerify', {
    invalidates: ['getAccount'],
    onSuccess: onEnabled,
  });

  const handleSend = handleSubmit(({ phoneNumber }) => {
    verification.reset();
    if (!sending.isPending) sending.mutate({ purpose: 'enable', phoneNumber });
  });

  if (phoneLastDigits !== null) {
    return (
      <SmsCodeForm
        phoneLastDigits={phoneLastDigits}
        submitLabel={t('account.sms.enable')}
        sending={sending}
        verification={verification}
        onResend={handleSend}
        onSubmit={(code) =>
          verification.mutate({ purpose: 'enable', code, idempotencyKey: createIdempotencyKey() })
        }
        onCancel={() => setPhoneLastDigits(null)}
      />
    );
  }

  return (
    <>
      <FormIntro
        artwork="phone"
        title={t('account.sms.offTitle')}
        message={t('account.sms.offMessage')}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('account.sms.phoneNumber')}
        hint={t('account.sms.phoneNumberHint')}
        invalidMessage={getRefusalMessage('phone_number_invalid', locale)}
        icon="call-outline"
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => handleSend()}
      />
      {sending.error && !isPhoneNumberError(sending.error) && (
        <AuthErrorBanner error={sending.error} />
      )}
      <Button label={t('account.sms.sendCode')} isBusy={sending.isPending} onPress={handleSend} />
      <NumberChangeWarning />
    </>
  );
}
