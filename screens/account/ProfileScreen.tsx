import type { ReactElement } from 'react';

import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { formatDate } from '@/utils/formatDate';
import { formatDigitGroups } from '@/utils/formatNumber';
import MenuRow from '@screens/menu/MenuRow';

export default function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const { t, locale } = useTranslation();
  const account = useApiQuery('getAccount', {});

  return (
    <Screen title={t('menu.profile')} onRefresh={account.refetch}>
      <QueryView query={account} skeleton={<SkeletonList rowCount={3} />}>
        {({ email, memberNumber, createdAt }) => (
          <>
            <ListSection footnote={t('account.profile.emailNote')}>
              <MenuRow icon="mail-outline" tint="sky" title={t('auth.email')} subtitle={email} />
              <MenuRow
                icon="card-outline"
                tint="amber"
                title={t('home.memberCard.number')}
                subtitle={formatDigitGroups(memberNumber)}
              />
              <MenuRow
                icon="calendar-outline"
                tint="lilac"
                title={t('account.profile.joined')}
                subtitle={formatDate(createdAt, 'date', locale)}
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
              <ListRow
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
