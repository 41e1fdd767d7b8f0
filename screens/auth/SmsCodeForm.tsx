import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import FormTextField from '@/components/FormTextField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { createZodResolver } from '@/utils/createZodResolver';
import { playHaptic } from '@/utils/haptics';
import { isRefusedFor } from '@/utils/isRefusedFor';
import type { CallableResponse } from '@contract/callables';
import { SMS_CODE_LENGTH, SMS_CODE_LIFETIME_MINUTES, smsCodeSchema } from '@contract/sms';

import AuthErrorBanner from './AuthErrorBanner';
import CodeTroubleHelp from './CodeTroubleHelp';
import ResendButton from './ResendButton';

const codeFormSchema = z.object({ code: smsCodeSchema });

type RequestState = { error: Error | null; isPending: boolean };

type SmsCodeFormProps = {
  phoneLastDigits: string;
  submitLabel: string;
  sending: RequestState & { data: CallableResponse<'smsStart'> | undefined };
  verification: RequestState & { reset: () => void };
  onResend: () => void;
  onSubmit: (code: string) => void;
  onCancel: () => void;
};

export default function SmsCodeForm({
  phoneLastDigits,
  submitLabel,
  sending,
  verification,
  onResend,
  onSubmit,
  onCancel,
}: SmsCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: createZodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  useAnnouncement(sending.data && t('account.code.sent'));

  const { error } = verification;
  const isCodeVoid = isRefusedFor(error, 'sms_code_void');
  const isCodeError = isCodeVoid || isRefusedFor(error, 'sms_code_wrong');
  const codeErrorMessage = isCodeError ? getErrorMessage(error) : null;

  useEffect(() => {
    if (error) playHaptic('error');
    if (codeErrorMessage) setError('code', { type: 'server', message: codeErrorMessage });
  }, [codeErrorMessage, error, setError]);

  const handleVerify = handleSubmit(({ code }) => {
    if (!verification.isPending) onSubmit(code);
  });

  const handleResend = () => {
    reset();
    verification.reset();
    onResend();
  };

  return (
    <>
      {sending.error ? (
        <Banner
          tone="danger"
          title={t('account.code.notSent')}
          message={getErrorMessage(sending.error)}
        />
      ) : (
        <FormIntro
          artwork="phone"
          title={t('account.code.introTitle')}
          message={t('account.code.introMessage', { length: SMS_CODE_LENGTH, phoneLastDigits })}
        />
      )}
      {/* No maxLength: it would cut off a pasted code that contains a space. */}
      <FormTextField
        control={control}
        name="code"
        label={t('account.code.label')}
        hint={t('account.code.hint', { minutes: SMS_CODE_LIFETIME_MINUTES })}
        invalidMessage={t('account.code.invalid', { length: SMS_CODE_LENGTH })}
        placeholder={'–'.repeat(SMS_CODE_LENGTH)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.3}
        style={styles.code}
        onSubmitEditing={() => handleVerify()}
      />
      {error && !isCodeError && <AuthErrorBanner error={error} />}
      <Button label={submitLabel} isBusy={verification.isPending} onPress={handleVerify} />
      {sending.isPending ? (
        <Button label={t('account.code.sending')} variant="outline" isBusy onPress={handleResend} />
      ) : (
        <ResendButton
          delaySeconds={isCodeVoid ? 0 : (sending.data?.resendDelaySeconds ?? 0)}
          onPress={handleResend}
        />
      )}
      <CodeTroubleHelp />
      <Button label={t('common.cancel')} variant="text" size="small" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontSize: 30,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
