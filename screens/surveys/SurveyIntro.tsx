import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import DetailRow from '@/components/DetailRow';
import Divider from '@/components/Divider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { Survey } from '@contract/surveys';

import { formatReward } from './formatReward';

type SurveyIntroProps = { survey: Survey };

export default function SurveyIntro({ survey }: SurveyIntroProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <ArtworkTile name="survey" />}
        <AppText role="heading" variant="title" style={styles.title}>
          {survey.title}
        </AppText>
      </View>
      {survey.description !== '' && <AppText>{survey.description}</AppText>}
      <Divider />
      <View>
        <DetailRow label={t('surveys.facts.reward')} value={formatReward(survey.rewardPoints, t)} />
        <DetailRow
          label={t('surveys.facts.closesAt')}
          value={formatDate(survey.closesAt, 'dateTime', locale)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
