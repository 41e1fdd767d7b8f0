import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { createZodResolver } from '@/utils/createZodResolver';
import { emailSchema, MIN_PASSWORD_LENGTH, passwordSchema } from '@contract/textInput';
import { signUpWithPassword } from '@services/authService';

import AuthErrorBanner from './AuthErrorBanner';
import EmailField from './EmailField';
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
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.signUp.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        invalidMessage={t('auth.signUp.passwordInvalid', {
          min: MIN_PASSWORD_LENGTH,
          max: String(passwordSchema.maxLength),
        })}
        icon="lock-closed-outline"
        isPassword
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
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
