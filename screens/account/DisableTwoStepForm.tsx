import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import AuthErrorBanner from '@screens/auth/AuthErrorBanner';
import CodeTroubleHelp from '@screens/auth/CodeTroubleHelp';
import SmsCodeForm from '@screens/auth/SmsCodeForm';

import NumberChangeWarning from './NumberChangeWarning';

type DisableTwoStepFormProps = { phoneLastDigits: string; onDisabled: () => void };

export default function DisableTwoStepForm({
  phoneLastDigits,
  onDisabled,
}: DisableTwoStepFormProps): ReactElement {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sending = useApiMutation('smsStart', { onSuccess: () => setIsCodeSent(true) });
  const verification = useApiMutation('smsDisable', {
    invalidates: ['getAccount'],
    onSuccess: onDisabled,
  });

  const handleSend = () => {
    verification.reset();
    sending.mutate({ purpose: 'disable' });
  };

  if (isCodeSent) {
    return (
      <SmsCodeForm
        phoneLastDigits={phoneLastDigits}
        submitLabel={t('account.sms.disable')}
        sending={sending}
        verification={verification}
        onResend={handleSend}
        onSubmit={(code) => verification.mutate({ code })}
        onCancel={() => setIsCodeSent(false)}
      />
    );
  }

  return (
    <>
      <FormIntro
        artwork="lock"
        title={t('account.sms.onTitle')}
        message={t('account.sms.onMessage', { phoneLastDigits })}
      />
      <NumberChangeWarning />
      {sending.error && <AuthErrorBanner error={sending.error} />}
      <Button
        label={t('account.sms.sendDisableCode')}
        variant="outline"
        isBusy={sending.isPending}
        onPress={handleSend}
      />
      <CodeTroubleHelp />
    </>
  );
}
