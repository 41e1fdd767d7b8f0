import { memberNumberSchema } from '@contract/memberNumber';
import { parseInput } from '@functions/core/parseInput';

const createError = ({ problem }) => new Error(problem);

it.each([
  ['ja', '番号に打ちまちがいがあります'],
  ['en', 'the check digit does not match'],
])('describes a failed refinement in locale %s', (locale, expectedProblem) => {
  expect(() => parseInput(memberNumberSchema, '1000000000', locale, createError)).toThrow(
    new Error(expectedProblem),
  );
});
