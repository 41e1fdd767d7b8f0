import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Screen from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

import KeyReward from '../KeyReward';

type AdvertRewardProps = { keyCount: number };

export default function AdvertReward({ keyCount }: AdvertRewardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('quests.reward.title'));

  function handleOpenTreasureBox(): void {
    navigation.goBack();
    navigation.navigate('TreasureBox', undefined, { pop: true });
  }

  const footer = (
    <>
      <Button label={t('quests.advert.back')} variant="amber" onPress={navigation.goBack} />
      <Button label={t('quests.reward.openBox')} variant="glass" onPress={handleOpenTreasureBox} />
    </>
  );

  return (
    <Screen gradient="night" footer={footer} contentStyle={styles.content}>
      <KeyReward size={164} />
      <AppText
        role="heading"
        variant="headline"
        color="white"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t('quests.reward.title')}
      </AppText>
      <AppText color="white" align="center">
        {t('quests.reward.keyCount', { count: keyCount })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
