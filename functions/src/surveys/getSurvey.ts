import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { getSurveyAnswersRef } from './surveyAnswers';
import { createSurveySummary, getSurveyRevision, requireVisibleSurvey, surveys } from './surveys';

/** Returns the wallet too, so that the app learns of a reward whose own response was lost. */
export const getSurvey: Handler<'getSurvey'> = async ({ surveyId }, { caller, now }) => {
  const { record, submitted, wallet } = await readMemberDocuments(firestore, caller, {
    record: surveys.doc(surveyId),
    submitted: getSurveyAnswersRef(caller.uid, surveyId),
    wallet: wallets.doc(caller.uid),
  });
  const survey = requireVisibleSurvey(record, surveyId, now);
  return {
    survey: {
      ...createSurveySummary(survey, submitted, now),
      description: survey.description,
      questions: survey.questions,
      revision: getSurveyRevision(survey),
      answers: submitted?.answers ?? null,
    },
    wallet: requireWallet(wallet),
  };
};
