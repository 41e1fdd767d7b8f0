import type { Locale } from '@contract/primitives';
import type * as z from 'zod';
import { en, ja } from 'zod/locales';

import type { Refusal } from './refusal';

const issueTranslators = { ja: ja().localeError, en: en().localeError };

export type InputProblem = { field: string; problem: string };

/** Zod translates its own checks. A `refine` gives its texts as `params: { ja, en }`. */
function describeIssue(issue: z.core.$ZodIssue, locale: Locale): string {
  return (issue.code === 'custom' && issue.params?.[locale]) || issue.message;
}

/** Validates `input`, and throws the refusal that `createRefusal` builds from the first problem. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  locale: Locale,
  createRefusal: (problem: InputProblem) => Refusal,
): Output {
  const result = schema.safeParse(input, { error: issueTranslators[locale] });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const unknownKeys = issue?.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const field = [...(issue?.path ?? []), ...unknownKeys].join('.');
  throw createRefusal({ field, problem: issue ? describeIssue(issue, locale) : '' });
}
