import type { ReactElement } from 'react';

import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';

import TownContact from './TownContact';

export default function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getHome', {}, { refetchOnMount: false });

  return (
    <Screen title={t('menu.contact.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ town, memberNumber }) => <TownContact town={town} memberNumber={memberNumber} />}
      </QueryView>
    </Screen>
  );
}
