import type { ReactElement } from 'react';

import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { showToast } from '@/utils/toast';

import DisableTwoStepForm from './DisableTwoStepForm';
import EnableTwoStepForm from './EnableTwoStepForm';

export default function SmsVerificationScreen({
  navigation,
}: RootScreenProps<'SmsVerification'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getAccount', {}, { refetchOnMount: false });

  const handleChanged = (message: string) => {
    showToast('success', message);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen title={t('account.sms.title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ phoneLastDigits }) =>
          phoneLastDigits === null ? (
            <EnableTwoStepForm onEnabled={() => handleChanged(t('account.sms.enabled'))} />
          ) : (
            <DisableTwoStepForm
              phoneLastDigits={phoneLastDigits}
              onDisabled={() => handleChanged(t('account.sms.disabled'))}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
