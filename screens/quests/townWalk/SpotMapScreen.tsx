import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import KeyPill from '@/components/KeyPill';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';

import { useQuestsQuery } from '../useQuestsQuery';
import SpotMap from './SpotMap';

export default function SpotMapScreen({ navigation }: RootScreenProps<'SpotMap'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuestsQuery();
  const wallet = useWallet();
  const hasSpots = query.data !== undefined && query.data.spots.length > 0;

  return (
    <Screen
      title={t('quests.town.mapTitle')}
      headerRight={wallet && <KeyPill keyCount={wallet.keys} />}
      isScrollable={!hasSpots}
    >
      <QueryView query={query}>
        {(quests) =>
          hasSpots ? (
            <SpotMap quests={quests} />
          ) : (
            <EmptyState
              artwork="quest"
              title={t('quests.town.noSpots')}
              message={t('quests.town.noSpotsHint')}
            >
              <Button label={t('quests.advert.back')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
