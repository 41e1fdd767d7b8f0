import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import FormIntro from '@/components/FormIntro';
import Screen from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { createZodResolver } from '@/utils/createZodResolver';
import { emailSchema } from '@contract/textInput';
import { requestPasswordReset } from '@services/authService';

import AuthErrorBanner from './AuthErrorBanner';
import EmailField from './EmailField';

const resetSchema = z.object({ email: emailSchema });

export default function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { t, locale } = useTranslation();
  const { firebase } = useServices();
  const resetRequest = useMutation({
    mutationFn: (email: string) => requestPasswordReset(firebase, email, locale),
  });
  const { control, handleSubmit } = useForm({
    resolver: createZodResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });

  const handleSend = handleSubmit(({ email }) => {
    if (!resetRequest.isPending) resetRequest.mutate(email);
  });

  if (resetRequest.isSuccess) {
    return (
      <Screen title={t('auth.reset.title')}>
        <EmptyState
          isAnnounced
          artwork="mail"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: resetRequest.variables })}
        >
          <Button label={t('auth.reset.backToSignIn')} onPress={navigation.goBack} />
          <Button label={t('auth.reset.sendAgain')} variant="text" onPress={resetRequest.reset} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t('auth.reset.title')}>
      <FormIntro
        artwork="lock"
        title={t('auth.reset.introTitle')}
        message={t('auth.reset.introMessage')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => handleSend()}
      />
      {resetRequest.error && <AuthErrorBanner error={resetRequest.error} />}
      <Button
        label={t('auth.reset.submit')}
        isBusy={resetRequest.isPending}
        style={styles.submit}
        onPress={handleSend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
