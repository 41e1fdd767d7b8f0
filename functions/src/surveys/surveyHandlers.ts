export const surveyHandlers = {};
