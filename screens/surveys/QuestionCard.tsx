import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import ChoiceRow from '@/components/ChoiceRow';
import Divider from '@/components/Divider';
import Tag from '@/components/Tag';
import TextField from '@/components/TextField';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/formatNumber';
import { MAX_ANSWER_LENGTH, type Answer, type Question } from '@contract/surveys';

import { toggleOption } from './answerRules';

type QuestionCardProps = {
  questionNumber: number;
  question: Question;
  answer: Answer;
  isMissing: boolean;
  isDisabled: boolean;
  onChange: (answer: Answer) => void;
};

export default function QuestionCard({
  questionNumber,
  question,
  answer,
  isMissing,
  isDisabled,
  onChange,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { type, isRequired } = question;

  return (
    <Card style={[styles.card, { borderColor: isMissing ? colors.danger : colors.card }]}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <AppText variant="bodyBold" color="primary">
            {t('surveys.question.number', { number: questionNumber })}
          </AppText>
          <Tag
            label={t(isRequired ? 'surveys.question.required' : 'surveys.question.optional')}
            tone={isRequired ? 'danger' : 'neutral'}
          />
        </View>
        <AppText role="heading" variant="heading">
          {question.text}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`surveys.question.hints.${type}`)}
        </AppText>
        {isMissing && (
          <AppText variant="bodyBold" color="danger">
            {t('surveys.question.missing')}
          </AppText>
        )}
      </View>
      {type === 'text' ? (
        <View style={styles.textField}>
          <TextField
            label={question.text}
            isLabelHidden
            multiline
            // iOS keeps the caret above the keyboard only in a field that does not scroll itself.
            scrollEnabled={false}
            maxLength={MAX_ANSWER_LENGTH}
            readOnly={isDisabled}
            hint={t('surveys.question.length', {
              length: formatNumber(answer.text.length),
              maxLength: formatNumber(MAX_ANSWER_LENGTH),
            })}
            value={answer.text}
            onChangeText={(text) => onChange({ ...answer, text })}
          />
        </View>
      ) : (
        <View
          role={type === 'single' ? 'radiogroup' : 'group'}
          style={[styles.options, isDisabled && styles.disabled]}
        >
          {question.options.map((option, optionIndex) => (
            <Fragment key={optionIndex}>
              <Divider />
              <ChoiceRow
                role={type === 'single' ? 'radio' : 'checkbox'}
                title={option}
                isChecked={answer.optionIndexes.includes(optionIndex)}
                isDisabled={isDisabled}
                onPress={() => onChange(toggleOption(question, answer, optionIndex))}
              />
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, padding: spacing.card - BORDER_WIDTH },
  heading: { gap: spacing.xs, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  textField: { paddingBottom: spacing.xs },
  options: { marginBottom: -spacing.sm },
  disabled: { opacity: 0.6 },
});
