import type { CallableInput } from '@contract/callables';
import { findInvalidAnswerIndexes, surveyResultSchema } from '@contract/surveys';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { getSurveyAnswersRef } from './surveyAnswers';
import {
  getSurveyRevision,
  isSurveyClosed,
  requireVisibleSurvey,
  surveys,
  type SurveyRecord,
} from './surveys';

function assertAnswersValid(survey: SurveyRecord, input: CallableInput<'submitSurvey'>): void {
  const { questions } = survey;
  const { answers, revision } = input;
  if (revision !== getSurveyRevision(survey)) {
    throw new Refusal('survey_changed', `revision=${revision} is not the current one`);
  }
  if (answers.length !== questions.length) {
    const message = `answerCount=${answers.length} differs from questionCount=${questions.length}`;
    throw new Refusal('invalid_input', message, { field: 'answers' });
  }
  const [index] = findInvalidAnswerIndexes(questions, answers);
  if (index !== undefined) {
    const values = { field: `answers.${index}`, questionNumber: index + 1 };
    throw new Refusal('answer_invalid', `answers[${index}] does not fit its question`, values);
  }
}

export const submitSurvey: Handler<'submitSurvey'> = (input, { caller, now }) => {
  const { surveyId, answers } = input;
  const answersRef = getSurveyAnswersRef(caller.uid, surveyId);
  return runLedgerOperation({
    name: 'submitSurvey',
    input,
    idempotencyKey: input.idempotencyKey,
    actor: { caller },
    now,
    refs: { survey: surveys.doc(surveyId), submitted: answersRef },
    resultSchema: surveyResultSchema,
    apply({ documents, transaction, appendRow }) {
      const survey = requireVisibleSurvey(documents.survey, surveyId, now);
      if (documents.submitted) {
        throw new Refusal('survey_answered', `uid=${caller.uid} has answered surveyId=${surveyId}`);
      }
      if (isSurveyClosed(survey, now)) {
        throw new Refusal('survey_closed', `surveyId=${surveyId} has closesAt=${survey.closesAt}`);
      }
      assertAnswersValid(survey, input);

      const { rewardPoints, title: label } = survey;
      transaction.create(answersRef, {
        surveyId,
        memberId: caller.uid,
        answers,
        rewardPoints,
        createdAt: now.toISOString(),
      });
      if (rewardPoints > 0) {
        appendRow({
          currency: 'points',
          type: 'survey',
          amount: rewardPoints,
          label,
          refId: surveyId,
        });
      }
      return { rewardPoints };
    },
  });
};
