import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import Button from '@/components/Button';
import Screen from '@/components/Screen';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { gradients, spacing } from '@/theme';
import { createZodResolver } from '@/utils/createZodResolver';
import { emailSchema } from '@contract/textInput';
import { signInWithPassword } from '@services/authService';

import AuthErrorBanner from './AuthErrorBanner';
import CurrentPasswordField from './CurrentPasswordField';
import EmailField from './EmailField';
import RefusalBanner from './RefusalBanner';
import SignInHero from './SignInHero';
import { useSessionStart } from './useSessionStart';

// The length rule applies where a password is chosen. Here only Auth can judge it.
const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export default function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const session = useSession();
  const signIn = useSessionStart(signInWithPassword);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: createZodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const signOutRefusal = session.status === 'signedOut' && signIn.isIdle ? session.refusal : null;

  const handleSignIn = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <Screen hasLightStatusBar statusBarColor={gradients.sunset[0]} contentStyle={styles.content}>
      <SignInHero isCompact={isShortScreen || Boolean(signOutRefusal)} />
      <View style={styles.form}>
        {signOutRefusal && <RefusalBanner refusal={signOutRefusal} />}
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <CurrentPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={() => handleSignIn()}
        />
        {signIn.error && <AuthErrorBanner error={signIn.error} />}
        <Button
          label={t('auth.signIn.submit')}
          isBusy={signIn.isPending}
          style={styles.submit}
          onPress={handleSignIn}
        />
        <Button
          label={t('auth.signIn.signUp')}
          variant="outline"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('auth.signIn.forgotPassword')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: 0, paddingHorizontal: 0 },
  form: { gap: spacing.md, paddingHorizontal: 20 },
  submit: { marginTop: spacing.sm },
});
