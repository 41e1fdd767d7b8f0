import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { isAnswerEmpty, type Answer, type Question } from '@contract/surveys';

type AnswerCardProps = { questionNumber: number; question: Question; answer: Answer };

export default function AnswerCard({
  questionNumber,
  question,
  answer,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <AppText variant="secondaryBold" color="primary">
        {t('surveys.question.number', { number: questionNumber })}
      </AppText>
      <AppText role="heading" variant="bodyBold">
        {question.text}
      </AppText>
      <View style={[styles.answer, { backgroundColor: colors.background }]}>
        {isAnswerEmpty(answer) && (
          <AppText color="textSecondary">{t('surveys.question.skipped')}</AppText>
        )}
        {answer.text.trim() !== '' && <AppText selectable>{answer.text}</AppText>}
        {answer.optionIndexes.map((optionIndex) => (
          <View key={optionIndex} style={styles.option}>
            <Icon name="checkmark-circle" color="primary" />
            <AppText style={styles.optionText}>{question.options[optionIndex]}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  answer: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  optionText: { flex: 1 },
});
