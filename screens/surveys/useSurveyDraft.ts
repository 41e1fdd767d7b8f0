import { useState } from 'react';

import type { Answer, Question } from '@contract/surveys';

import { EMPTY_ANSWER } from './answerRules';

type SurveyDraft = { answers: Answer[]; setAnswer: (index: number, answer: Answer) => void };

/**
 * The answers being entered. Each is kept under its question's position and content, so that when
 * the town edits a question, its answer is dropped and the others stay.
 */
export function useSurveyDraft(questions: Question[]): SurveyDraft {
  const [answersByKey, setAnswersByKey] = useState<Record<string, Answer>>({});
  const getKey = (index: number): string => JSON.stringify([index, questions[index]]);

  return {
    answers: questions.map((_question, index) => answersByKey[getKey(index)] ?? EMPTY_ANSWER),
    setAnswer: (index, answer) =>
      setAnswersByKey((current) => ({ ...current, [getKey(index)]: answer })),
  };
}
