import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import Button from '@/components/Button';
import DiscardGuard from '@/components/DiscardGuard';
import FormIntro from '@/components/FormIntro';
import Screen from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { createZodResolver } from '@/utils/createZodResolver';
import { showToast } from '@/utils/toast';
import { passwordSchema } from '@contract/textInput';
import AuthErrorBanner from '@screens/auth/AuthErrorBanner';
import CurrentPasswordField from '@screens/auth/CurrentPasswordField';
import NewPasswordField from '@screens/auth/NewPasswordField';
import SignInCodeForm from '@screens/auth/SignInCodeForm';
import { changePassword } from '@services/accountService';

import { useReauthentication } from './useReauthentication';

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1),
  newPassword: passwordSchema,
});

export default function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: createZodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitPassword, isPending, isSuccess, error, codeStep } = useReauthentication({
    onAuthenticated: async (customToken) => {
      await changePassword(firebase, customToken, getValues('newPassword'));
      showToast('success', t('account.password.changed'));
    },
    onWrongPassword: () =>
      setError('currentPassword', { type: 'server', message: t('account.password.wrong') }),
  });

  // An effect, because `DiscardGuard` must first render without unsaved input.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const handleChangePassword = handleSubmit(({ currentPassword }) =>
    submitPassword(currentPassword),
  );

  return (
    <Screen title={t('account.password.title')}>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSuccess} />
      {codeStep ? (
        <SignInCodeForm {...codeStep} submitLabel={t('account.password.submit')} />
      ) : (
        <>
          <FormIntro
            artwork="lock"
            title={t('account.password.introTitle')}
            message={t('account.password.introMessage')}
          />
          <CurrentPasswordField
            control={control}
            name="currentPassword"
            label={t('account.password.current')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <NewPasswordField
            control={control}
            name="newPassword"
            label={t('account.password.new')}
            icon="key-outline"
            // `onAuthenticated` reads the value later, without validating it again.
            readOnly={isPending}
            returnKeyType="go"
            onSubmitEditing={() => handleChangePassword()}
          />
          {error && <AuthErrorBanner error={error} />}
          <Button
            label={t('account.password.submit')}
            isBusy={isPending}
            onPress={handleChangePassword}
          />
        </>
      )}
    </Screen>
  );
}
