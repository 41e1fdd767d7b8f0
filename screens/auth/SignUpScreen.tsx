import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { createZodResolver } from '@/utils/createZodResolver';
import { emailSchema, passwordSchema } from '@contract/textInput';
import { signUpWithPassword } from '@services/authService';

import AuthErrorBanner from './AuthErrorBanner';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';
import TermsNotice from './TermsNotice';
import { useSessionStart } from './useSessionStart';

const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSessionStart(signUpWithPassword);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: createZodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  const handleSignUp = handleSubmit((credentials) => {
    if (!signUp.isPending) signUp.mutate(credentials);
  });

  return (
    <Screen title={t('auth.signUp.title')}>
      <FormIntro
        artwork="key"
        title={t('auth.signUp.introTitle')}
        message={t('auth.signUp.introMessage')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        returnKeyType="go"
        onSubmitEditing={() => handleSignUp()}
      />
      {signUp.error && <AuthErrorBanner error={signUp.error} />}
      <Button
        label={t('auth.signUp.submit')}
        isBusy={signUp.isPending}
        style={styles.submit}
        onPress={handleSignUp}
      />
      <TermsNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
