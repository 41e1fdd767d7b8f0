import { idempotencyKeySchema, idSchema } from '@contract/primitives';
import * as z from 'zod';

import type { InputProblem } from '../core/parseInput';
import { Refusal } from '../core/refusal';
import type { AdminContext } from './adminRoute';

export const nameSchema = z.string().trim().min(1).max(100);

export const reasonSchema = z.string().trim().min(1).max(500);

export const pointsSchema = z.int().min(1).max(1_000_000);

/** A time with any UTC offset, such as `2027-04-01T09:00:00+09:00`, converted to UTC. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

export const mediaUrlSchema = z.url().max(2_000);

export const idParamsSchema = z.object({ id: idSchema.describe('The `id` of the record') });

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.describe(
    'A new value, such as a UUID, for each operation. If no response arrives, send the request ' +
      'again with the same value: it takes effect once',
  ),
});

export function createInvalidFieldRefusal(issue: InputProblem): Refusal {
  const values = { field: issue.field || 'body', problem: issue.problem };
  return new Refusal('invalid_field', `Invalid field=${values.field}: ${values.problem}`, values);
}

/** Phones refuse to load media over plain HTTP. */
export function assertMediaUrl(context: AdminContext, field: string, url: string): void {
  if (context.mediaProtocols.includes(new URL(url).protocol)) return;
  const problem =
    context.locale === 'ja' ? 'https:// で始めてください' : 'must start with https://';
  throw createInvalidFieldRefusal({ field, problem });
}
