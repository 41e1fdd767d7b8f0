import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import CelebrationArtwork from '@/components/CelebrationArtwork';
import Screen from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatPoints } from '@/utils/formatNumber';
import type { Answer, Survey } from '@contract/surveys';

import AnswerCard from './AnswerCard';
import { EMPTY_ANSWER } from './answerRules';

type AnsweredSurveyProps = { survey: Survey; answers: Answer[] };

export default function AnsweredSurvey({ survey, answers }: AnsweredSurveyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRewarded = survey.rewardPoints > 0;
  useAnnouncement(t('surveys.thanks.title'));

  return (
    <Screen
      title={t('surveys.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Card style={styles.thanks}>
        <CelebrationArtwork name={isRewarded ? 'coin' : 'heart'} />
        <AppText role="heading" variant="title" align="center">
          {t('surveys.thanks.title')}
        </AppText>
        <AppText variant={isRewarded ? 'heading' : 'body'} color="primary" align="center">
          {isRewarded
            ? t('surveys.thanks.rewarded', { points: formatPoints(survey.rewardPoints) })
            : t('surveys.thanks.unrewarded')}
        </AppText>
      </Card>
      <AppText role="heading" variant="bodyBold" color="textSecondary" style={styles.title}>
        {survey.title}
      </AppText>
      {survey.questions.map((question, index) => (
        <AnswerCard
          key={index}
          questionNumber={index + 1}
          question={question}
          answer={answers[index] ?? EMPTY_ANSWER}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thanks: { gap: spacing.sm, paddingBottom: spacing.xl },
  title: { paddingHorizontal: spacing.xs },
});
