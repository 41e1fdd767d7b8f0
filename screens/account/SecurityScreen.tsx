import type { ReactElement } from 'react';

import FormIntro from '@/components/FormIntro';
import ListSection from '@/components/ListSection';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import MenuRow from '@screens/menu/MenuRow';

export default function SecurityScreen({ navigation }: RootScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getAccount', {});

  return (
    <Screen title={t('menu.security')} onRefresh={query.refetch}>
      <FormIntro
        artwork="lock"
        title={t('account.security.introTitle')}
        message={t('account.security.introMessage')}
      />
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ phoneLastDigits }) => (
          <ListSection>
            <MenuRow
              icon="chatbubble-ellipses-outline"
              tint="sky"
              title={t('account.sms.title')}
              value={t(phoneLastDigits === null ? 'account.sms.off' : 'account.sms.on')}
              onPress={() => navigation.navigate('SmsVerification')}
            />
            <MenuRow
              icon="key-outline"
              tint="mint"
              title={t('account.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </ListSection>
        )}
      </QueryView>
      <ListSection title={t('account.security.tips')}>
        <MenuRow
          icon="lock-closed-outline"
          tint="amber"
          title={t('menu.screenLock.title')}
          subtitle={t('menu.screenLock.message')}
        />
        <MenuRow
          icon="call-outline"
          tint="coral"
          title={t('menu.help.lostPhone.title')}
          subtitle={t('menu.help.lostPhone.message')}
          onPress={() => navigation.navigate('Contact')}
        />
      </ListSection>
    </Screen>
  );
}
