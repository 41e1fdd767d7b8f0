import type { ReactElement } from 'react';

import ListSection from '@/components/ListSection';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { formatDate } from '@/utils/formatDate';
import MemberNumberRow from '@screens/menu/MemberNumberRow';
import MenuRow from '@screens/menu/MenuRow';

export default function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const { t, locale } = useTranslation();
  const query = useApiQuery('getAccount', {});

  return (
    <Screen title={t('menu.profile')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ email, memberNumber, createdAt }) => (
          <>
            <ListSection footnote={t('account.profile.emailNote')}>
              <MenuRow icon="mail-outline" tint="sky" title={email} subtitle={t('auth.email')} />
              <MemberNumberRow memberNumber={memberNumber} />
              <MenuRow
                icon="calendar-outline"
                tint="lilac"
                title={formatDate(createdAt, 'date', locale)}
                subtitle={t('account.profile.joined')}
              />
            </ListSection>
            <ListSection>
              <MenuRow
                icon="key-outline"
                tint="mint"
                title={t('account.password.title')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            </ListSection>
            <ListSection>
              <MenuRow
                tint="coral"
                icon="trash-outline"
                isDestructive
                title={t('account.deletion.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </ListSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
