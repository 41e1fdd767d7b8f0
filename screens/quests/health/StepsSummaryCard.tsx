import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import ProgressBar from '@/components/ProgressBar';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { TranslationKey } from '@/translations/translate';
import { formatNumber } from '@/utils/formatNumber';
import type { CallableResponse } from '@contract/callables';
import { STEP_THRESHOLDS } from '@contract/quests';

import { getNextKeyText } from './getNextKeyText';
import { useSteps, type StepAccess } from './useSteps';

const GOAL_STEPS = Math.max(...STEP_THRESHOLDS);

const ACCESS_HINTS: Partial<Record<StepAccess, TranslationKey>> = {
  undetermined: 'quests.health.startCounting',
  denied: 'quests.health.deniedTitle',
  blocked: 'quests.health.deniedTitle',
  unavailable: 'quests.health.noSensor',
};

type StepsSummaryCardProps = { home: CallableResponse<'getHome'> };

export default function StepsSummaryCard({ home }: StepsSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { steps, access, error } = useSteps(home);

  function getHint(): string {
    if (!home.isHealthQuestEnabled) return t('quests.health.today');
    if (error) return t('quests.health.syncFailed');
    const accessHint = access && ACCESS_HINTS[access];
    return accessHint ? t(accessHint) : getNextKeyText(steps, t);
  }

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Quests')}>
      {!isLargeText && <ArtworkTile name="shoe" size={44} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="title" isTabular>
            {formatNumber(steps)}
            <AppText variant="secondary"> {t('quests.health.unit', { count: steps })}</AppText>
          </AppText>
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {getHint()}
          </AppText>
        </View>
        <ProgressBar progress={steps / GOAL_STEPS} accessibilityLabel={t('quests.health.today')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  content: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hint: { flexShrink: 1 },
});
