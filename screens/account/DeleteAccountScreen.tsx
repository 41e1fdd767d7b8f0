import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import Button from '@/components/Button';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useServices } from '@/contexts/ServicesContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { createZodResolver } from '@/utils/createZodResolver';
import AuthErrorBanner from '@screens/auth/AuthErrorBanner';
import CurrentPasswordField from '@screens/auth/CurrentPasswordField';
import SignInCodeForm from '@screens/auth/SignInCodeForm';
import { enterSession } from '@services/authService';

import DeletionDialog from './DeletionDialog';
import DeletionSummary from './DeletionSummary';
import { useReauthentication } from './useReauthentication';

const passwordFormSchema = z.object({ password: z.string().min(1) });

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const query = useApiQuery('getAccount', {});
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: createZodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const { submitPassword, isPending, error, codeStep } = useReauthentication({
    onAuthenticated: async (customToken) => {
      await enterSession(firebase, customToken);
      // The confirmation quotes the balance.
      await query.refetch();
      reset();
      setIsConfirming(true);
    },
    onWrongPassword: () =>
      setError('password', { type: 'server', message: t('account.password.wrong') }),
  });

  const handleContinue = handleSubmit(({ password }) => submitPassword(password));

  if (codeStep) {
    return (
      <Screen title={t('account.deletion.title')}>
        <SignInCodeForm {...codeStep} submitLabel={t('account.code.verify')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('account.deletion.title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={4} />}>
        {(account) => (
          <>
            <DeletionSummary account={account} />
            <CurrentPasswordField
              control={control}
              name="password"
              label={t('auth.password')}
              hint={t('account.deletion.passwordHint')}
              returnKeyType="go"
              onSubmitEditing={() => handleContinue()}
            />
            {error && <AuthErrorBanner error={error} />}
            <Button
              label={t('account.deletion.continue')}
              variant="dangerOutline"
              isBusy={isPending}
              onPress={handleContinue}
            />
            {isConfirming && (
              <DeletionDialog wallet={account.wallet} onCancel={() => setIsConfirming(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
