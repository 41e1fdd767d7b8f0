import type * as z from 'zod';

import type { Locale } from './primitives';

export type CallableDefinitions = Record<string, { request: z.ZodObject; response: z.ZodType }>;

/** The `HttpsError` codes in use. Each is a 4xx status. */
type RefusalCode =
  | 'invalid-argument'
  | 'failed-precondition'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'aborted'
  | 'resource-exhausted';

/** Maps each reason to its code and its text. A text may contain `%{name}` placeholders. */
export type RefusalDefinitions = Record<string, { code: RefusalCode } & Record<Locale, string>>;
