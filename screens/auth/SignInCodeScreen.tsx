import type { ReactElement } from 'react';

import Screen from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { enterSession } from '@services/authService';

import SignInCodeForm from './SignInCodeForm';
import { usePasswordClientCleanup } from './usePasswordClientCleanup';

export default function SignInCodeScreen({
  navigation,
  route,
}: RootScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  usePasswordClientCleanup();

  return (
    <Screen title={t('account.sms.title')}>
      <SignInCodeForm
        phoneLastDigits={route.params.phoneLastDigits}
        submitLabel={t('account.code.verify')}
        onVerified={(customToken) => enterSession(firebase, customToken)}
        onCancel={navigation.goBack}
      />
    </Screen>
  );
}
