import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { showToast } from '@/utils/toast';
import { DAILY_ADVERT_LIMIT, type AdvertQuest } from '@contract/quests';
import { getRefusalMessage } from '@contract/refusals';

import KeySlot, { type SlotState } from './KeySlot';
import QuestHeader from './QuestHeader';
import type { Quests } from './useQuestsQuery';

type AdvertQuestCardProps = {
  quest: AdvertQuest;
  quests: Quests;
  status: string;
  /** How many slots, from the first, are earned or can be earned now. */
  unlockedCount: number;
  /** `name` identifies the slot at `index` to screen readers; `label` is its visible text. */
  getSlotTexts: (index: number, state: SlotState) => { name: string; label: string };
  children?: ReactNode;
};

export default function AdvertQuestCard({
  quest,
  quests,
  status,
  unlockedCount,
  getSlotTexts,
  children,
}: AdvertQuestCardProps): ReactElement {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const keyCount = quests.advertKeyCounts[quest];
  const isComplete = keyCount >= DAILY_ADVERT_LIMIT;

  function getSlotState(index: number): SlotState {
    if (index < keyCount) return 'earned';
    return index < unlockedCount && quests.hasAdverts ? 'ready' : 'locked';
  }

  function renderSlot(index: number): ReactElement {
    const state = getSlotState(index);
    const { name, label } = getSlotTexts(index, state);
    return (
      <KeySlot
        key={index}
        state={state}
        label={label}
        accessibilityLabel={t(`quests.slotStates.${state}`, { name })}
        onPress={() => navigation.navigate('Advert', { quest })}
      />
    );
  }

  function handleCompletePress(): void {
    showToast('info', getRefusalMessage('daily_limit_reached', locale));
  }

  return (
    <Card style={styles.card} onPress={isComplete ? handleCompletePress : undefined}>
      <QuestHeader
        quest={quest}
        status={
          <AppText variant="bodyBold" isTabular>
            {status}
          </AppText>
        }
      />
      <View style={[styles.slots, isLargeText && styles.stacked]}>
        {Array.from({ length: DAILY_ADVERT_LIMIT }, (_, index) => renderSlot(index))}
      </View>
      {isComplete ? (
        <AppText variant="secondaryBold" color="success" align="center">
          {t('quests.complete')}
        </AppText>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  slots: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
});
