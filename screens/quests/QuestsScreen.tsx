import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import KeyPill from '@/components/KeyPill';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';
import { getRefusalMessage } from '@contract/refusals';

import HealthQuestCard from './health/HealthQuestCard';
import PausedQuestCard from './PausedQuestCard';
import QuestsSkeleton from './QuestsSkeleton';
import TownWalkCard from './townWalk/TownWalkCard';
import { useQuestsQuery, type Quests } from './useQuestsQuery';
import VideoQuestCard from './VideoQuestCard';

function isWaitingForAdverts({ hasAdverts, enabledQuests }: Quests): boolean {
  return !hasAdverts && (enabledQuests.video || enabledQuests.health);
}

export default function QuestsScreen({ navigation }: RootScreenProps<'Quests'>): ReactElement {
  const { t, locale } = useTranslation();
  const queryClient = useQueryClient();
  const query = useQuestsQuery();
  const wallet = useWallet();

  const handleOpenTreasureBox = () => navigation.navigate('TreasureBox', undefined, { pop: true });

  return (
    <Screen
      title={t('quests.title')}
      headerRight={wallet && <KeyPill keyCount={wallet.keys} onPress={handleOpenTreasureBox} />}
      // The steps and the position are queries too.
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryView query={query} skeleton={<QuestsSkeleton />}>
        {(quests) => (
          <>
            {isWaitingForAdverts(quests) && (
              <Banner
                tone="warning"
                icon="time"
                title={getRefusalMessage('no_adverts', locale)}
                message={t('quests.noAdvertsHint')}
              />
            )}
            {quests.enabledQuests.video ? (
              <VideoQuestCard quests={quests} />
            ) : (
              <PausedQuestCard quest="video" />
            )}
            {quests.enabledQuests.health ? (
              <HealthQuestCard quests={quests} />
            ) : (
              <PausedQuestCard quest="health" />
            )}
            {quests.enabledQuests.town ? (
              <TownWalkCard quests={quests} />
            ) : (
              <PausedQuestCard quest="town" />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
