import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import DiscardGuard from '@/components/DiscardGuard';
import ProgressBar from '@/components/ProgressBar';
import Screen from '@/components/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { playHaptic } from '@/utils/haptics';
import { getRefusalMessage } from '@contract/refusals';
import { findInvalidAnswerIndexes, isAnswerEmpty, type Survey } from '@contract/surveys';

import { EMPTY_ANSWER } from './answerRules';
import QuestionCard from './QuestionCard';
import SurveyIntro from './SurveyIntro';
import { useSurveyDraft } from './useSurveyDraft';
import { useSurveySubmission } from './useSurveySubmission';

type SurveyFormProps = { survey: Survey };

/** Also shows a closed survey, so that closing does not take away what was typed. */
export default function SurveyForm({ survey }: SurveyFormProps): ReactElement {
  const { t, locale } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isMotionReduced = useReducedMotion();
  const { questions } = survey;
  const { answers, setAnswer } = useSurveyDraft(questions);
  const { submitAnswers, isSubmitting, error } = useSurveySubmission(survey);
  const [showsMissingAnswers, setShowsMissingAnswers] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const questionOffsets = useRef<number[]>([]);

  const isClosed = survey.status === 'closed';
  const invalidIndexes = findInvalidAnswerIndexes(questions, answers);
  const answeredCount = answers.filter((answer) => !isAnswerEmpty(answer)).length;
  const progressText = t('surveys.progress', { answeredCount, questionCount: questions.length });

  function handleSubmit(): void {
    const [firstInvalidIndex] = invalidIndexes;
    if (firstInvalidIndex === undefined) return submitAnswers(answers);

    setShowsMissingAnswers(true);
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(
      getRefusalMessage('answer_invalid', locale, { questionNumber: firstInvalidIndex + 1 }),
    );
    scrollToOffset(questionOffsets.current[firstInvalidIndex] ?? 0);
  }

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ y: offset - spacing.md, animated: !isMotionReduced });
  }

  const progress = (
    <View style={styles.progress}>
      <View style={styles.fill}>
        <ProgressBar
          progress={answeredCount / questions.length}
          accessibilityLabel={progressText}
          trackColor="track"
        />
      </View>
      <AppText aria-hidden variant="secondaryBold" isTabular maxFontSizeMultiplier={1.5}>
        {progressText}
      </AppText>
    </View>
  );

  // The button follows the last question. In a footer it would invite a tap before the optional
  // questions were seen, and would cover a text field while the keyboard is open.
  const submitSection = (
    <>
      {error && (
        <View onLayout={({ nativeEvent }) => scrollToOffset(nativeEvent.layout.y)}>
          <Banner
            tone="danger"
            title={t('surveys.submitFailed')}
            message={getErrorMessage(error)}
          />
        </View>
      )}
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('surveys.finalNote')}
      </AppText>
      <Button label={t('surveys.submit')} isBusy={isSubmitting} onPress={handleSubmit} />
    </>
  );

  return (
    <Screen
      title={t('surveys.title')}
      headerBottom={!isClosed && progress}
      footer={
        isClosed && (
          <Banner tone="warning" isAnnounced message={getRefusalMessage('survey_closed', locale)} />
        )
      }
      scrollViewRef={scrollViewRef}
    >
      <SurveyIntro survey={survey} />
      {questions.map((question, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) => (questionOffsets.current[index] = nativeEvent.layout.y)}
        >
          <QuestionCard
            questionNumber={index + 1}
            question={question}
            answer={answers[index] ?? EMPTY_ANSWER}
            isMissing={showsMissingAnswers && invalidIndexes.includes(index)}
            isDisabled={isClosed || isSubmitting}
            onChange={(answer) => setAnswer(index, answer)}
          />
        </View>
      ))}
      {!isClosed && submitSection}
      <DiscardGuard hasUnsavedInput={answeredCount > 0 && !isClosed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
