import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Tag from '@/components/Tag';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { SurveySummary } from '@contract/surveys';

import { formatReward } from './formatReward';

type SurveyCardProps = { survey: SurveySummary; onPress: () => void };

export default function SurveyCard({ survey, onPress }: SurveyCardProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const { status, rewardPoints } = survey;
  const isOpen = status === 'open';
  const canEarn = isOpen && rewardPoints > 0;

  return (
    <Card style={styles.card} onPress={onPress}>
      {!isLargeText && <ArtworkTile name="survey" style={!isOpen && styles.finishedTile} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          {status === 'answered' && (
            <Tag label={t('surveys.statuses.answered')} tone="success" icon="checkmark" />
          )}
          {status === 'closed' && <Tag label={t('surveys.statuses.closed')} />}
          <Tag
            label={formatReward(rewardPoints, t)}
            tone={canEarn ? 'warning' : 'neutral'}
            icon={canEarn ? 'gift' : undefined}
          />
        </View>
        <AppText variant={isOpen ? 'heading' : 'bodyBold'}>{survey.title}</AppText>
        {isOpen && (
          <View style={styles.line}>
            <AppText variant="secondary" color="textSecondary">
              {t('surveys.questionCount', { count: survey.questionCount })}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('surveys.closesAt', { date: formatDate(survey.closesAt, 'dateTime', locale) })}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  finishedTile: { opacity: 0.55 },
  texts: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});
