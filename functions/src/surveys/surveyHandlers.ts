import { getSurvey } from './getSurvey';
import { listSurveys } from './listSurveys';
import { submitSurvey } from './submitSurvey';

export const surveyHandlers = { getSurvey, listSurveys, submitSurvey };
