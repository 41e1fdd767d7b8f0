import type { Answer, Question } from '@contract/surveys';

export const EMPTY_ANSWER: Answer = { optionIndexes: [], text: '' };

/** A second tap clears a choice, except the one that a required single choice needs. */
export function toggleOption(question: Question, answer: Answer, optionIndex: number): Answer {
  const isSelected = answer.optionIndexes.includes(optionIndex);
  if (question.type === 'single') {
    return { ...answer, optionIndexes: isSelected && !question.isRequired ? [] : [optionIndex] };
  }
  const optionIndexes = isSelected
    ? answer.optionIndexes.filter((index) => index !== optionIndex)
    : [...answer.optionIndexes, optionIndex].sort((first, second) => first - second);
  return { ...answer, optionIndexes };
}
