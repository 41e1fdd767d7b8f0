import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import ArtworkTile from '@/components/ArtworkTile';
import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Skeleton from '@/components/Skeleton';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { radii } from '@/theme';

import MemberCard from './MemberCard';

export default function MemberCardScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getHome', {}, { refetchOnMount: false });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen title={t('home.memberCard.title')}>
      <QueryView query={query} skeleton={<Skeleton height={420} borderRadius={radii.card} />}>
        {({ memberNumber, town }) => (
          <>
            <MemberCard memberNumber={memberNumber} townName={town.name} />
            <ListSection title={t('home.memberCard.usage')}>
              <ListRow
                icon={<ArtworkTile name="shop" size={44} />}
                title={t('home.memberCard.shopTitle')}
                subtitle={t('home.memberCard.shopHint')}
              />
              <ListRow
                icon={<ArtworkTile name="heart" size={44} />}
                title={t('home.memberCard.eventTitle')}
                subtitle={t('home.memberCard.eventHint')}
              />
            </ListSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
