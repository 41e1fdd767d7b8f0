import type { SurveySummary } from '@contract/surveys';

import type { Handler } from '../core/callContext';
import { createCatalogCache } from '../database/catalogCache';
import { firestore } from '../database/firestore';
import { readDocuments } from '../database/readDocuments';
import { readMemberDocuments } from '../sessions/memberAccess';
import { getSurveyAnswersRef } from './surveyAnswers';
import { createSurveySummary, isSurveyVisible, surveys } from './surveys';

const MAX_LISTED_SURVEY_COUNT = 100;

/** How long a survey stays in the list after it has closed. */
const CLOSED_RETENTION_MS = 90 * 24 * 60 * 60_000;

const activeSurveys = createCatalogCache(
  surveys,
  surveys.where('active', '==', true).orderBy('closesAt', 'desc').limit(MAX_LISTED_SURVEY_COUNT),
);

/** Open surveys come first, the one that closes soonest on top. `summaries` close latest first. */
function sortOpenFirst(summaries: SurveySummary[]): SurveySummary[] {
  return [
    ...summaries.filter(({ status }) => status === 'open').reverse(),
    ...summaries.filter(({ status }) => status !== 'open'),
  ];
}

export const listSurveys: Handler<'listSurveys'> = async (_input, { caller, now }) => {
  const { version } = await readMemberDocuments(firestore, caller, {
    version: activeSurveys.versionRef,
  });
  const listedSurveys = (await activeSurveys.getRecords(version)).filter(
    (survey) =>
      isSurveyVisible(survey, now) &&
      now.getTime() - Date.parse(survey.closesAt) < CLOSED_RETENTION_MS,
  );
  if (listedSurveys.length === 0) return { surveys: [] };

  const answersBySurveyId = await readDocuments(
    firestore,
    Object.fromEntries(listedSurveys.map(({ id }) => [id, getSurveyAnswersRef(caller.uid, id)])),
  );
  const summaries = listedSurveys.map((survey) =>
    createSurveySummary(survey, answersBySurveyId[survey.id], now),
  );
  return { surveys: sortOpenFirst(summaries) };
};
